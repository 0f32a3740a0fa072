import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePinchGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Profile } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { RemoteImage } from '../../components/RemoteImage';
import { createThemedStyles } from '../../theme';
import { PhotoPager } from './PhotoPager';

type Props = {
  profile: Profile;
  initialIndex: number;
  onClose: () => void;
};

export function PhotoViewer({ profile: { name, photoUrls }, initialIndex, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={name}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar barStyle="light-content" />
        <PhotoPager
          photoUrls={photoUrls}
          initialIndex={initialIndex}
          onChangeIndex={setCurrentIndex}
          renderPhoto={photoUrl => <ZoomablePhoto name={name} photoUrl={photoUrl} />}
        />
        <View style={[styles.bar, { top: insets.top + 6 }]}>
          <AppText variant="bodyStrong" color="onPrimary">
            {t('detail.photoPosition', { position: currentIndex + 1, total: photoUrls.length })}
          </AppText>
          <IconButton icon={X} label={t('common.close')} variant="onPhoto" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Zooms around the fingers while they pinch, and returns when they lift. */
function ZoomablePhoto({ name, photoUrl }: { name: string; photoUrl: string }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(Math.max(event.scale, 1));
      focalOffset.set({ x: width / 2 - event.focalX, y: height / 2 - event.focalY });
    },
    onFinalize: () => {
      'worklet';
      scale.set(withTiming(1));
    },
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (scale.get() - 1) },
      { translateY: focalOffset.get().y * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={{ width, height }}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <RemoteImage
            path={photoUrl}
            size="full"
            resizeMode="contain"
            fallback={<Logo name={name} logoUrl={null} size={112} />}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: {
    position: 'absolute',
    left: 20,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
