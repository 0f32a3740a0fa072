import { useTranslation } from 'react-i18next';
import { cooperationModelValues } from '../../../api/generated/schema';
import { FormChipField } from '../../../components/form/FormChipField';
import type { StepProps } from './types';

type Props = StepProps & { label: string };

export function CooperationField({ form, label }: Props) {
  const { t } = useTranslation();
  return (
    <FormChipField
      control={form.control}
      name="cooperationModels"
      label={label}
      note={t('common.optional')}
      options={cooperationModelValues}
      getLabel={model => t(`enums.cooperationModel.${model}`)}
    />
  );
}
