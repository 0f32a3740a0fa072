import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, radii, SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  /** Receives the downward distance of a drag on the header. */
  dragOffset: SharedValue<number>;
  onClose: () => void;
};

const CLOSE_DISTANCE = 80;

export function SheetHeader({ title, dragOffset, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const panGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    },
  });
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <AppText role="heading" variant="cardName" isCompact style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingVertical: 4,
  },
  title: { flex: 1 },
}));
