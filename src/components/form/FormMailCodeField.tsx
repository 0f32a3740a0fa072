import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateMailCode } from '../../utils/validation/validators';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

type Props<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'>;

export function FormMailCodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('form.mailCode.label')}
      rules={{ validate: validateMailCode }}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
