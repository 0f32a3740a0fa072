import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { PartnerLogo } from '../../components/PartnerLogo';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import {
  selectChatDraft,
  selectLastUnsentMessage,
  useAppSelector,
  type UnsentMessage,
} from '../../store';
import { SCREEN_MARGIN } from '../../theme';
import { formatActivityTime } from '../../utils/formatTime';
import { getPartnerName } from '../../utils/partnerName';

type Props = {
  match: Match;
};

export const ROW_LOGO_SIZE = 54;

function formatPreview(t: TFunction, match: Match, draft: string, unsent?: UnsentMessage): string {
  const { lastMessage, partner, unreadCount } = match;
  if (unsent) {
    const key = unsent.status === 'sending' ? 'matches.ownPreview' : 'matches.failedPreview';
    return t(key, { text: unsent.text });
  }
  if (draft.trim() !== '' && unreadCount === 0 && partner.status !== 'deleted') {
    return t('matches.draftPreview', { text: draft });
  }
  if (lastMessage === null) {
    return t('matches.noMessages');
  }
  return lastMessage.senderId === partner.id
    ? lastMessage.text
    : t('matches.ownPreview', { text: lastMessage.text });
}

function MatchRowView({ match }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const draft = useAppSelector(state => selectChatDraft(state, match.id));
  const unsent = useAppSelector(state => selectLastUnsentMessage(state, match.id));

  const name = getPartnerName(t, match.partner);
  const preview = formatPreview(t, match, draft, unsent).replace(/\s+/g, ' ');
  const time = formatActivityTime(t, match.lastMessageAt, language);
  const isUnread = match.unreadCount > 0;
  const unreadLabel = isUnread && t('matches.unread', { count: match.unreadCount });

  return (
    <Touchable
      label={[name, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { matchId: match.id })}
      style={styles.row}
    >
      <PartnerLogo partner={match.partner} size={ROW_LOGO_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {name}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'primaryText' : 'textMuted'} isCompact>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {unsent && unsent.status !== 'sending' && (
            <Icon icon={CircleAlert} size={15} color="error" />
          )}
          <AppText
            variant={isUnread ? 'label' : 'detail'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={match.unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

export const MatchRow = memo(MatchRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
