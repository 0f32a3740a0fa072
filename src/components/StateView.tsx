import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, shadows, useIsShortScreen } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
};

/** An illustrated empty, error or offline state that fills its parent. */
export function StateView({ icon, title, message, action }: Props) {
  const styles = useStyles();
  const size = useIsShortScreen() ? 96 : 220;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.circle, styles.outerRing, { width: size }]}>
        <View style={[styles.circle, styles.innerRing]}>
          <View style={[styles.circle, styles.center]}>
            <Icon icon={icon} size={size * 0.2} color="primaryText" />
          </View>
        </View>
      </View>
      <AppText role="heading" variant="cardName" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingVertical: 8,
  },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outerRing: { marginBottom: 16, backgroundColor: colors.primaryTint },
  innerRing: { width: '72%', backgroundColor: colors.ownBubble },
  center: { width: '61%', backgroundColor: colors.surface, boxShadow: shadows.control },
  button: { marginTop: 14, paddingHorizontal: 28 },
}));
