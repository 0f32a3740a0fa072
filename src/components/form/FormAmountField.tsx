import type { FieldValues } from 'react-hook-form';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from '../TextField';
import { useAmountInput } from './useAmountInput';
import type { TextControlProps } from './useTextInput';

type Props<Values extends FieldValues> = TextControlProps<Values> & TextFieldProps;

export function FormAmountField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: Props<Values>) {
  const { error, inputProps } = useAmountInput({ control, name, rules });
  return (
    <TextField
      error={error}
      leading={<AppText color="textMuted">€</AppText>}
      {...inputProps}
      {...fieldProps}
    />
  );
}
