import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  loadOlderMessages,
  selectOlderMessagesStatus,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { useColors } from '../../theme';

type Props = {
  matchId: string;
};

/** Stands above the oldest loaded message. Its button also serves after a failed load. */
export function OlderMessagesIndicator({ matchId }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectOlderMessagesStatus(state, matchId));
  return (
    <View style={styles.indicator}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      ) : (
        <Button
          label={t(status === 'failed' ? 'chat.retryOlder' : 'chat.loadOlder')}
          variant="text"
          onPress={() => dispatch(loadOlderMessages(matchId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: 60, alignItems: 'center', justifyContent: 'center' },
});
