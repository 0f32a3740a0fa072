import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'hasError'>;

export function TextField({ label, note, hint, error, ...boxProps }: TextFieldProps) {
  return (
    <Field label={label} note={note} hint={hint} error={error}>
      <TextBox label={label} hasError={Boolean(error)} {...boxProps} />
    </Field>
  );
}
