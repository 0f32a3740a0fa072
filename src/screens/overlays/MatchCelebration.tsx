import { useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Match, Profile } from '../../api/generated/schema';
import { AccentTitle } from '../../components/AccentTitle';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { WrapRow } from '../../components/WrapRow';
import { useCommonLabels } from '../../hooks/useCommonLabels';
import { useServices } from '../../services/ServicesContext';
import {
  announcementDismissed,
  selectCelebratedMatch,
  selectOwnProfile,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { SCREEN_MARGIN } from '../../theme';
import { MatchLogos } from './MatchLogos';

type SheetProps = {
  match: Match;
  ownProfile: Profile;
};

const MAX_TAG_COUNT = 4;

/**
 * Shows each new match while its screen has the focus. A screen unmounts it while a sheet of its
 * own is open, because iOS cannot present a modal over a sibling.
 */
export function MatchCelebration() {
  const isFocused = useIsFocused();
  const match = useAppSelector(selectCelebratedMatch);
  const ownProfile = useAppSelector(selectOwnProfile);
  if (!isFocused || !match || !ownProfile) {
    return null;
  }
  return <MatchSheet key={match.id} match={match} ownProfile={ownProfile} />;
}

function MatchSheet({ match, ownProfile }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [choice, setChoice] = useState<'chat' | 'stay' | null>(null);
  const commonLabels = useCommonLabels(match.partner.id);

  useEffect(() => haptics.playSuccess(), [haptics]);

  function finishCelebration() {
    dispatch(announcementDismissed(match.id));
    if (choice === 'chat') {
      navigation.navigate('Chat', { matchId: match.id });
    }
  }

  return (
    <Sheet
      isVisible={choice === null}
      title={t('discover.match.label')}
      hasHeader={false}
      onClose={() => setChoice('stay')}
      onDismissed={finishCelebration}
    >
      <MatchLogos left={ownProfile} right={match.partner} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AccentTitle text={t('discover.match.title')} variant="display" align="center" />
        <AppText color="textMuted" align="center">
          {t('discover.match.message', { name: match.partner.name })}
        </AppText>
        <WrapRow style={styles.tags}>
          {commonLabels.slice(0, MAX_TAG_COUNT).map(label => (
            <Tag key={label} tone="success" icon={Check} label={label} />
          ))}
        </WrapRow>
      </ScrollView>
      <Footer>
        <Button
          label={t('discover.match.chatNow')}
          icon={MessageCircle}
          onPress={() => setChoice('chat')}
        />
        <Button
          label={t('discover.match.keepSwiping')}
          variant="secondary"
          onPress={() => setChoice('stay')}
        />
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: 20, paddingBottom: 10 },
  tags: { justifyContent: 'center', marginTop: 8 },
});
