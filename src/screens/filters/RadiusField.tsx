import { useTranslation } from 'react-i18next';
import { type RadiusKm, radiusKmValues } from '../../api/generated/schema';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';

type Props = {
  /** The member's own city. Without one, the field is disabled. */
  city: string | null;
  radiusKm: RadiusKm | null;
  onChange: (radiusKm: RadiusKm | null) => void;
};

export function RadiusField({ city, radiusKm, onChange }: Props) {
  const { t } = useTranslation();
  const isDisabled = city === null;
  const label = isDisabled ? t('filters.radius') : t('filters.radiusFrom', { city });
  const anywhere = t('filters.anywhere');
  return (
    <Field
      label={label}
      note={t('filters.radiusUnit')}
      hint={isDisabled ? t('filters.radiusUnavailable') : undefined}
    >
      <SegmentedControl
        label={label}
        options={[...radiusKmValues, null]}
        selectedValue={isDisabled ? null : radiusKm}
        getLabel={option => (option ? t('profile.distance', { distanceKm: option }) : anywhere)}
        getText={option => String(option ?? anywhere)}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </Field>
  );
}
