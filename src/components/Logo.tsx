import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, LOGO_RADIUS_RATIO } from '../theme';
import { getInitials, getMonogramColor } from '../utils/monogram';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

type Props = {
  name: string;
  logoUrl: string | null;
  size: number;
  style?: StyleProp<ViewStyle>;
};

/** A rounded square with the whole logo, or with the initials of `name` when there is none. */
export function Logo({ name, logoUrl, size, style }: Props) {
  const styles = useStyles();
  const fontSize = size * 0.38;
  const initials = (
    <View style={[styles.initials, { backgroundColor: getMonogramColor(name) }]}>
      <AppText
        font="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        { width: size, height: size, borderRadius: size * LOGO_RADIUS_RATIO },
        style,
      ]}
    >
      <RemoteImage path={logoUrl} size="thumbnail" resizeMode="contain" fallback={initials} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  logo: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  initials: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
