import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type RadiusKm, radiusKmValues } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/Field';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, shadows, sizes } from '../../theme';

type Props = {
  /** The member's own city. Without one, the field is disabled. */
  city: string | null;
  radiusKm: RadiusKm | null;
  onChange: (radiusKm: RadiusKm | null) => void;
};

export function RadiusField({ city, radiusKm, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDisabled = city === null;
  const label = isDisabled ? t('filters.radius') : t('filters.radiusFrom', { city });
  return (
    <Field
      label={label}
      note={t('filters.radiusUnit')}
      hint={isDisabled ? t('filters.radiusUnavailable') : undefined}
    >
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, isDisabled && styles.disabled]}
      >
        {[...radiusKmValues, null].map(option => {
          const isSelected = option === (isDisabled ? null : radiusKm);
          return (
            <Touchable
              key={String(option)}
              role="radio"
              label={option ? t('profile.distance', { distanceKm: option }) : t('filters.anywhere')}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(option)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText variant="label" color={isSelected ? 'primaryText' : 'text'} isCompact>
                {option ?? t('filters.anywhere')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: 0.45 },
  segment: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
}));
