import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageSourcePropType, View, type ViewStyle } from 'react-native';
import cityPhoto from '../../assets/images/welcome-city.png';
import investorLogo from '../../assets/images/welcome-investor-logo.png';
import startupLogo from '../../assets/images/welcome-startup-logo.png';
import windPhoto from '../../assets/images/welcome-wind.png';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles, LOGO_RADIUS_RATIO, radii, shadows } from '../../theme';
import { formatAmount } from '../../utils/formatProfile';

type CardProps = {
  name: string;
  caption: string;
  photo: ImageSourcePropType;
  logo: ImageSourcePropType;
  style: ViewStyle;
};

/** The size at which the illustration is laid out, before it is scaled to the free space. */
const CANVAS = { width: 390, height: 320 };
const CARD_WIDTH = 186;
const LOGO_SIZE = 36;

function SampleCard({ name, caption, photo, logo, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <Image source={photo} style={styles.photo} />
      <View style={styles.summary}>
        <Image source={logo} style={styles.logo} />
        <View>
          <AppText variant="label" allowFontScaling={false}>
            {name}
          </AppText>
          <AppText variant="small" color="textMuted" allowFontScaling={false}>
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Two tilted cards joined by a heart, as large as the screen's free space allows. */
export function WelcomeCards() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height))
      }
      style={styles.container}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <SampleCard
          name="Alpenglow"
          caption={t('auth.welcome.ticket', { amount: formatAmount(t, 2_000_000) })}
          photo={cityPhoto}
          logo={investorLogo}
          style={styles.leftCard}
        />
        <SampleCard
          name="Gridwise"
          caption={t('profile.raising', { amount: formatAmount(t, 1_500_000) })}
          photo={windPhoto}
          logo={startupLogo}
          style={styles.rightCard}
        />
        <View style={styles.heart}>
          <Icon icon={Heart} size={26} color="onPrimary" isFilled />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    minHeight: 110,
    maxHeight: 400,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { ...CANVAS, position: 'absolute' },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  leftCard: { top: 34, left: 26, transform: [{ rotate: '-8deg' }] },
  rightCard: { top: 24, right: 24, transform: [{ rotate: '7deg' }] },
  photo: {
    width: CARD_WIDTH,
    height: 190,
    borderTopLeftRadius: radii.bubble,
    borderTopRightRadius: radii.bubble,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12, paddingBottom: 16 },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: LOGO_SIZE * LOGO_RADIUS_RATIO },
  heart: {
    position: 'absolute',
    top: 136,
    alignSelf: 'center',
    padding: 15,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.control,
  },
}));
