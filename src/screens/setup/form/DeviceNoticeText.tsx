import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, radii } from '../../../theme';

/** Why the device gave no image or no location. */
export type DeviceNotice = { message: string; isPermissionDenied: boolean };

type Props = {
  notice: DeviceNotice | undefined;
};

export function DeviceNoticeText({ notice }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  if (!notice?.isPermissionDenied) {
    return <ErrorText message={notice?.message} />;
  }
  return (
    <View role="alert" style={styles.box}>
      <AppText variant="detail">{notice.message}</AppText>
      <Button
        label={t('common.openSettings')}
        icon={Settings}
        variant="secondary"
        isSmall
        onPress={() => system.openSettings()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { gap: 12, padding: 16, borderRadius: radii.box, backgroundColor: colors.primaryTint },
}));
