import { useTranslation } from 'react-i18next';
import { stageValues } from '../../../api/generated/schema';
import { FormAmountRange } from '../../../components/form/FormAmountRange';
import { FormChipField } from '../../../components/form/FormChipField';
import { CooperationField } from './CooperationField';
import { LongTextField } from './LongTextField';
import type { StepProps } from './types';

/** The details of an investor or a corporate. */
export function InvestorStep({ form }: StepProps) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormChipField
        control={control}
        name="investor.stages"
        label={t('setup.investor.stages')}
        options={stageValues}
        getLabel={stage => t(`enums.stage.${stage}`)}
      />
      <FormAmountRange
        form={form}
        minimumName="investor.ticketMinEur"
        maximumName="investor.ticketMaxEur"
        label={t('setup.investor.ticketRange')}
        hint={t('setup.investor.ticketRangeHint')}
      />
      <LongTextField
        control={control}
        name="investor.thesis"
        label={t('setup.investor.thesis')}
        placeholder={t('setup.investor.thesisPlaceholder')}
      />
      <LongTextField
        control={control}
        name="investor.portfolio"
        label={t('setup.investor.portfolio')}
        placeholder={t('setup.investor.portfolioPlaceholder')}
      />
      <CooperationField form={form} label={t('setup.investor.cooperationModels')} />
    </>
  );
}
