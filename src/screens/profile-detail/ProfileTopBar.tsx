import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../theme';

type Props = {
  name: string;
  /** False once the photo has scrolled away: the bar then turns opaque and shows `name`. */
  isOverPhoto: boolean;
  onBack: () => void;
  onReport: (() => void) | undefined;
};

export const TOP_BAR_HEIGHT = 56;

export function ProfileTopBar({ name, isOverPhoto, onBack, onReport }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const variant = isOverPhoto ? 'onPhoto' : 'plain';
  return (
    <View
      style={[
        styles.bar,
        { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top },
        !isOverPhoto && styles.opaque,
      ]}
    >
      {isOverPhoto && isFocused && <StatusBar barStyle="light-content" />}
      <IconButton icon={ArrowLeft} label={t('common.back')} variant={variant} onPress={onBack} />
      {!isOverPhoto && (
        <AppText variant="heading" numberOfLines={1} isCompact style={styles.name}>
          {name}
        </AppText>
      )}
      {onReport && (
        <IconButton
          icon={Flag}
          label={t('detail.reportOrBlock')}
          variant={variant}
          onPress={onReport}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  name: { flex: 1 },
}));
