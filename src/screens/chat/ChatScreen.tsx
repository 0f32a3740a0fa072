import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Footer, useFooterInset } from '../../components/Footer';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import {
  chatOpened,
  selectChatStatus,
  selectMatch,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { createThemedStyles } from '../../theme';
import { getPartnerName } from '../../utils/partnerName';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { SafetySheet, type SafetyView } from '../safety/SafetySheet';
import { ChatHeader } from './ChatHeader';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './MessageList';
import { useChatLifecycle } from './useChatLifecycle';

export function ChatScreen({ navigation, route }: RootScreenProps<'Chat'>) {
  const { matchId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const footerInset = useFooterInset();
  const dispatch = useAppDispatch();
  const match = useAppSelector(state => selectMatch(state, matchId));
  const status = useAppSelector(state => selectChatStatus(state, matchId));
  const [safetyView, setSafetyView] = useState<SafetyView | null>(null);

  // An ended match leaves the store at once. The header and the sheet keep its partner.
  const [partner, setPartner] = useState(match?.partner);
  if (match && match.partner !== partner) {
    setPartner(match.partner);
  }

  const hasEnded = useChatLifecycle(matchId, match, safetyView === null);

  function openMenu() {
    Keyboard.dismiss();
    setSafetyView('menu');
  }

  function renderContent() {
    if (status === 'failed' || status === 'offline') {
      const retryLoad = () => dispatch(chatOpened(matchId));
      return <LoadFailure isOffline={status === 'offline'} onRetry={retryLoad} />;
    }
    if (!match || status === 'loading') {
      return <ChatSkeleton />;
    }
    return status === 'empty' ? <EmptyChat match={match} /> : <MessageList match={match} />;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-footerInset}
      style={styles.container}
    >
      <Screen>
        <ChatHeader
          partner={partner}
          onBack={navigation.goBack}
          onOpenProfile={profileId =>
            navigation.navigate('ProfileDetail', { profileId, source: 'chat' })
          }
          onOpenMenu={openMenu}
        />
        {status !== 'offline' && (
          <OfflineBanner message={t('chat.offline')} style={styles.banner} />
        )}
        {!hasEnded && renderContent()}
        {match && (
          <Footer style={styles.footer}>
            {match.partner.status === 'deleted' ? (
              <AppText variant="detail" color="textMuted" align="center" style={styles.readOnly}>
                {t('chat.readOnly')}
              </AppText>
            ) : (
              <Composer matchId={matchId} />
            )}
          </Footer>
        )}
      </Screen>
      {partner && (
        <SafetySheet
          view={safetyView}
          onChangeView={setSafetyView}
          target={{ id: partner.id, name: getPartnerName(t, partner) }}
          matchId={matchId}
          onDone={navigation.goBack}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: 16, paddingVertical: 8 },
  footer: { paddingHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.divider },
  readOnly: { paddingVertical: 4 },
}));
