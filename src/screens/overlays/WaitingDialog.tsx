import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { AppModal } from '../../components/AppModal';
import { Button } from '../../components/Button';
import { DialogCard } from '../../components/DialogCard';
import {
  cancelBlockingCalls,
  retryBlockingCalls,
  selectWaitingPhase,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { useColors } from '../../theme';

/** Covers the app, including an open sheet, while a blocking call is slow. */
export function WaitingDialog() {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectWaitingPhase);
  const isVisible = phase !== 'hidden';

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }

  const title = t('network.waitingTitle');
  const cancelCalls = () => dispatch(cancelBlockingCalls());
  const card = (
    <DialogCard
      title={title}
      message={phase === 'stalled' ? t('network.stalledMessage') : undefined}
      illustration={<ActivityIndicator aria-hidden size="large" color={colors.primaryText} />}
    >
      {phase === 'stalled' && (
        <View style={styles.buttons}>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={cancelCalls}
            style={styles.button}
          />
          <Button
            label={t('common.retry')}
            onPress={() => dispatch(retryBlockingCalls())}
            style={styles.button}
          />
        </View>
      )}
    </DialogCard>
  );

  // iOS cannot present a Modal over a sibling Modal. On Android a sheet is a window of its own,
  // which only a Modal that opens later can cover.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{card}</FullWindowOverlay>
  ) : (
    <AppModal isVisible label={title} onRequestClose={cancelCalls}>
      {card}
    </AppModal>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  button: { flexGrow: 1, flexBasis: 120 },
});
