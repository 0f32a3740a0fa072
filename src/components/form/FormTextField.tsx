import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getTextLength } from '../../utils/validation/validators';
import { TextField, type TextFieldProps } from '../TextField';
import { type TextControlProps, useTextInput } from './useTextInput';

export type FormTextFieldProps<Values extends FieldValues> = TextControlProps<Values> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Shows a counter. It never truncates: a native `maxLength` counts UTF-16 units. */
    maxLength?: number;
    /** Binds the return key, which then moves on instead of adding a line. */
    onNext?: () => void;
  };

/** The share of `maxLength` from which a single-line field shows its counter. */
const COUNTER_THRESHOLD = 0.75;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  maxLength = Infinity,
  note,
  onNext,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const { error, inputProps } = useTextInput({ control, name, rules });
  const length = getTextLength(inputProps.value);
  const hasCounter =
    maxLength !== Infinity && length > (fieldProps.multiline ? 0 : maxLength * COUNTER_THRESHOLD);
  const returnKeyProps: Partial<TextFieldProps> | undefined = onNext && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
    onChangeText: text => inputProps.onChangeText(text.replace(/[\r\n]+/g, ' ')),
  };
  return (
    <TextField
      note={hasCounter ? t('form.counter', { length, maxLength }) : note}
      error={error}
      {...inputProps}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
