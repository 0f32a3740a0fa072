import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../api/generated/limits';
import { validateCurrentPassword, validateNewPassword } from '../../utils/validation/validators';
import { IconButton } from '../IconButton';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

type Props<Values extends FieldValues> = FormTextFieldProps<Values> & {
  /** Selects the validation, the hint and the autofill of a password that is being chosen. */
  isNew?: boolean;
};

export function FormPasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: Props<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      rules={{ validate: isNew ? validateNewPassword : validateCurrentPassword }}
      hint={isNew ? t('form.newPasswordHint', { minLength: limits.passwordMinLength }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      style={styles.box}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 4 },
});
