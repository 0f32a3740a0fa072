import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

export type TextFieldName<Values extends FieldValues> = FieldPathByValue<Values, string>;

export type TextControlProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: TextFieldName<Values>;
  rules?: UseControllerProps<Values, TextFieldName<Values>>['rules'];
};

/** Binds a string field of react-hook-form to the props of a `TextBox`. */
export function useTextInput<Values extends FieldValues>(props: TextControlProps<Values>) {
  const { field, fieldState } = useController(props);
  const value: string = field.value;
  return {
    error: fieldState.error?.message,
    inputProps: {
      ref: field.ref,
      value,
      onChangeText: (text: string) => field.onChange(text),
      // Moving past an empty field is no mistake yet, so it is validated on submit only.
      onBlur: () => {
        if (value !== '') {
          field.onBlur();
        }
      },
    },
  };
}
