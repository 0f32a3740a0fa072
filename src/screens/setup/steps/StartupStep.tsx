import { useTranslation } from 'react-i18next';
import { stageValues } from '../../../api/generated/schema';
import { FormAmountField } from '../../../components/form/FormAmountField';
import { FormChipField } from '../../../components/form/FormChipField';
import { CooperationField } from './CooperationField';
import { FoundersField } from './FoundersField';
import { LongTextField } from './LongTextField';
import type { StepProps } from './types';

export function StartupStep({ form }: StepProps) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormChipField
        control={control}
        name="startup.stage"
        label={t('setup.startup.stage')}
        options={stageValues}
        getLabel={stage => t(`enums.stage.${stage}`)}
        maxCount={1}
      />
      <FormAmountField
        control={control}
        name="startup.fundingSoughtEur"
        label={t('setup.startup.fundingSought')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('startup.businessModel')}
      />
      <LongTextField
        control={control}
        name="startup.businessModel"
        label={t('setup.startup.businessModel')}
        placeholder={t('setup.startup.businessModelPlaceholder')}
      />
      <FoundersField form={form} />
      <CooperationField form={form} label={t('setup.startup.cooperationModels')} />
    </>
  );
}
