import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles, radii, shadows } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ToastType = 'success' | 'error' | 'match';

type Props = {
  icon: LucideIcon;
  message: string | undefined;
  isVisible: boolean;
  onPress: () => void;
};

export function showToast(type: ToastType, message: string, onPress?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    visibilityTime: onPress ? 6000 : 3500,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

function ToastCard({ icon, message, isVisible, onPress }: Props) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <Pressable role="button" aria-label={message} onPress={onPress} style={styles.card}>
      <Icon icon={icon} size={20} color="inverseText" />
      <AppText variant="label" color="inverseText" style={styles.message}>
        {message}
      </AppText>
    </Pressable>
  );
}

function createRenderer(icon: LucideIcon): ToastConfig[string] {
  return ({ text1, isVisible, onPress }) => (
    <ToastCard icon={icon} message={text1} isVisible={isVisible} onPress={onPress} />
  );
}

const toastConfig: Record<ToastType, ToastConfig[string]> = {
  success: createRenderer(CircleCheck),
  error: createRenderer(CircleAlert),
  match: createRenderer(Heart),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 4} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    width: '92%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.box,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.card,
  },
  message: { flex: 1 },
}));
