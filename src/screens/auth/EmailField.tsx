import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../components/form/FormTextField';
import { validateEmail } from '../../utils/validation/validators';

type Props<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      rules={{ validate: validateEmail }}
      inputMode="email"
      autoComplete="email"
      // Password AutoFill on iOS pairs a password with the field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
