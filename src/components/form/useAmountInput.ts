import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useLanguage } from '../../i18n';
import { toAmountEur } from '../../utils/parseAmount';
import { type TextControlProps, useTextInput } from './useTextInput';

/** Like `useTextInput`, and on blur it writes the amount out, to show how the text was read. */
export function useAmountInput<Values extends FieldValues>(props: TextControlProps<Values>) {
  const language = useLanguage();
  const { error, inputProps } = useTextInput(props);

  function formatAndBlur() {
    const amountEur = toAmountEur(inputProps.value);
    if (amountEur !== null) {
      inputProps.onChangeText(amountEur.toLocaleString(language));
    }
    inputProps.onBlur();
  }

  return {
    error,
    inputProps: {
      ...inputProps,
      onBlur: formatAndBlur,
      autoCorrect: false,
      // The numeric keypad of iOS has no return key.
      keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    } as const,
  };
}
