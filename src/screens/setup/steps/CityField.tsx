import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import type { DraftCity } from '../../../store';
import { createThemedStyles, radii, sizes, useColors } from '../../../theme';
import { findNearestCity } from '../../../utils/cities';
import { getCityName } from '../../../utils/cityNames';
import { getCountryName } from '../../../utils/countries';
import { type DeviceNotice, DeviceNoticeText } from '../form/DeviceNoticeText';
import { CitySheet } from './CitySheet';

type Props = {
  city: DraftCity | null;
  onChange: (city: DraftCity | null) => void;
};

export function CityField({ city, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const colors = useColors();
  const { location } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [notice, setNotice] = useState<DeviceNotice>();
  const countryName = city?.countryCode && getCountryName(city.countryCode, language);
  const text = city
    ? [getCityName(city.name, city.countryCode, language), countryName].filter(Boolean).join(', ')
    : t('setup.city.placeholder');

  function selectCity(selectedCity: DraftCity | null) {
    setIsSheetVisible(false);
    setNotice(undefined);
    onChange(selectedCity);
  }

  /** Only the nearest city is kept: distances to the device's position would reveal an address. */
  async function locateCity() {
    setIsLocating(true);
    const result = await location.getCoarseLocation();
    setIsLocating(false);
    if (result.status === 'located') {
      selectCity(findNearestCity(result.coordinates));
    } else {
      setNotice({
        message: t(`setup.city.${result.status}`),
        isPermissionDenied: result.status === 'denied',
      });
    }
  }

  return (
    <Field
      label={t('setup.city.label')}
      note={t('common.optional')}
      hint={notice ? undefined : t('setup.city.hint')}
    >
      <View style={styles.box}>
        <Touchable
          label={`${t('setup.city.label')}: ${text}`}
          disabled={isLocating}
          onPress={() => setIsSheetVisible(true)}
          style={[styles.control, styles.city]}
        >
          <Icon icon={MapPin} size={19} color="textMuted" />
          <AppText color={city ? 'text' : 'textMuted'} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        <Touchable
          label={t('setup.city.locate')}
          disabled={isLocating}
          aria-busy={isLocating}
          onPress={locateCity}
          style={styles.control}
        >
          {isLocating ? (
            <ActivityIndicator aria-hidden color={colors.primaryText} />
          ) : (
            <Icon icon={LocateFixed} size={17} color="primaryText" />
          )}
          <AppText variant="label" color="primaryText" isCompact>
            {t('setup.city.locate')}
          </AppText>
        </Touchable>
      </View>
      <DeviceNoticeText notice={notice} />
      <CitySheet
        isVisible={isSheetVisible}
        canRemove={city !== null}
        onSelect={selectCity}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  control: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
  city: { flex: 1, gap: 8, paddingRight: 0 },
  text: { flex: 1, paddingVertical: 8 },
}));
