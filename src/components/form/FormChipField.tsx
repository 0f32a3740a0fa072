import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../ChipSelect';
import type { FieldProps } from '../Field';
import { FormGroup } from './FormGroup';

type Props<Values extends FieldValues, Option extends string> = Pick<FieldProps, 'label' | 'note'> &
  Omit<ComponentProps<typeof ChipSelect<Option>>, 'selectedValues' | 'onChange'> & {
    control: Control<Values>;
    name: FieldPathByValue<Values, Option[]>;
  };

export function FormChipField<Values extends FieldValues, Option extends string>({
  control,
  name,
  label,
  note,
  ...selectProps
}: Props<Values, Option>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedValues: Option[] = field.value;
  const { maxCount = 1 } = selectProps;
  return (
    <FormGroup
      ref={field.ref}
      label={label}
      note={
        maxCount > 1
          ? t('form.selectionCount', { selectedCount: selectedValues.length, maxCount })
          : note
      }
      error={fieldState.error?.message}
    >
      <ChipSelect selectedValues={selectedValues} onChange={field.onChange} {...selectProps} />
    </FormGroup>
  );
}
