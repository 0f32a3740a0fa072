import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  message: string | undefined;
};

export function ErrorText({ message }: Props) {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon icon={CircleAlert} size={17} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
