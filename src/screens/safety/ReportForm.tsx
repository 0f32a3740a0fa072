import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../api/generated/limits';
import { type ReportReason, reportReasonValues } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/form/FormTextField';
import { RadioRow } from '../../components/RadioRow';
import { SheetBody } from '../../components/SheetBody';
import { validateText } from '../../utils/validation/validators';

export type ReportValues = { reason: ReportReason; note: string };

type Props = {
  form: UseFormReturn<ReportValues>;
  onSubmit: (values: ReportValues) => void;
};

export function ReportForm({ form: { control, handleSubmit }, onSubmit }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('safety.report.reasonRequired') },
  });
  const maxLength = limits.reportNoteMaxLength;

  return (
    <SheetBody
      footer={
        <>
          <ErrorText message={fieldState.error?.message} />
          <Button label={t('safety.report.submit')} onPress={handleSubmit(onSubmit)} />
        </>
      }
    >
      <AppText variant="detail" color="textMuted">
        {t('safety.report.message')}
      </AppText>
      <View role="radiogroup" aria-label={t('safety.report.reason')}>
        {reportReasonValues.map(reason => (
          <RadioRow
            key={reason}
            label={t(`safety.reasons.${reason}.label`)}
            description={t(`safety.reasons.${reason}.description`)}
            isSelected={field.value === reason}
            onSelect={() => field.onChange(reason)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="note"
        rules={{ validate: note => validateText(note, { maxLength }) }}
        label={t('safety.report.note')}
        note={t('common.optional')}
        placeholder={t('safety.report.notePlaceholder')}
        maxLength={maxLength}
        multiline
      />
    </SheetBody>
  );
}
