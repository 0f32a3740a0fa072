import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { FormTextField, type FormTextFieldProps } from '../../../components/form/FormTextField';
import type { ProfileFormValues } from '../../../store';

/** An optional text of several lines. */
export function LongTextField(props: FormTextFieldProps<ProfileFormValues>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      note={t('common.optional')}
      maxLength={limits.longTextMaxLength}
      multiline
      minLineCount={3}
      {...props}
    />
  );
}
