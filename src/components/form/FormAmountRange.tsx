import { type FieldValues, get, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { validateAmountOrder, validateOptionalAmount } from '../../utils/validation/validators';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { TextBox } from '../TextBox';
import { WrapRow } from '../WrapRow';
import { useAmountInput } from './useAmountInput';
import type { TextFieldName } from './useTextInput';

type Props<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  minimumName: TextFieldName<Values>;
  maximumName: TextFieldName<Values>;
  label: string;
  hint?: string;
};

/** The boxes stack where two of this width do not fit side by side. */
const BOX_MIN_WIDTH = 160;
const PREFIX_WIDTH = 70;
const CHARACTER_WIDTH = 9;

/** Two amounts side by side. Both are optional, unless the form has a resolver that says more. */
export function FormAmountRange<Values extends FieldValues>({
  form: { control, setFocus },
  minimumName,
  maximumName,
  label,
  hint,
}: Props<Values>) {
  const { t } = useTranslation();
  const hasMaximum = useWatch({ control, name: maximumName }) !== '';
  const minimum = useAmountInput({
    control,
    name: minimumName,
    rules: { validate: validateOptionalAmount, deps: hasMaximum ? maximumName : undefined },
  });
  const maximum = useAmountInput({
    control,
    name: maximumName,
    rules: {
      validate: (text, values) =>
        validateOptionalAmount(text) ?? validateAmountOrder(get(values, minimumName), text),
    },
  });
  const { fontScale } = useWindowDimensions();
  const length = Math.max(minimum.inputProps.value.length, maximum.inputProps.value.length);
  const width = Math.max(BOX_MIN_WIDTH, PREFIX_WIDTH + length * CHARACTER_WIDTH) * fontScale;
  const boxStyle = { flexGrow: 1, flexShrink: 1, flexBasis: width, paddingRight: 4 };
  return (
    <Field label={label} hint={hint} error={minimum.error ?? maximum.error}>
      <WrapRow>
        <TextBox
          label={t('form.minimumLabel')}
          leading={<AppText color="textMuted">{t('form.minimumPrefix')}</AppText>}
          hasError={Boolean(minimum.error)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(maximumName)}
          style={boxStyle}
          {...minimum.inputProps}
        />
        <TextBox
          label={t('form.maximumLabel')}
          leading={<AppText color="textMuted">{t('form.maximumPrefix')}</AppText>}
          hasError={Boolean(maximum.error)}
          enterKeyHint="done"
          style={boxStyle}
          {...maximum.inputProps}
        />
      </WrapRow>
    </Field>
  );
}
