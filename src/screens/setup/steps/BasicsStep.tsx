import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { limits } from '../../../api/generated/limits';
import { industryValues } from '../../../api/generated/schema';
import { FormChipField } from '../../../components/form/FormChipField';
import { FormTextField } from '../../../components/form/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { CityField } from './CityField';
import type { StepProps } from './types';

const COLLAPSED_INDUSTRY_COUNT = 8;

export function BasicsStep({ form }: StepProps) {
  const { t } = useTranslation();
  const { control } = form;
  const kind = form.getValues('kind');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('setup.basics.name')}
        placeholder={t(`setup.basics.namePlaceholder.${kind}`)}
        maxLength={limits.nameMaxLength}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        onNext={() => form.setFocus('tagline')}
      />
      <FormTextField
        control={control}
        name="tagline"
        label={t('setup.basics.tagline')}
        placeholder={t(`setup.basics.taglinePlaceholder.${kind}`)}
        maxLength={limits.taglineMaxLength}
        multiline
        enterKeyHint="done"
        onNext={Keyboard.dismiss}
      />
      <Controller
        control={control}
        name="city"
        render={({ field }) => <CityField city={field.value} onChange={field.onChange} />}
      />
      <FormChipField
        control={control}
        name="industries"
        label={t('setup.basics.industries')}
        options={industryValues}
        getLabel={industry => t(`enums.industry.${industry}`)}
        maxCount={limits.industryMaxCount}
        collapsedCount={COLLAPSED_INDUSTRY_COUNT}
      />
      {kind !== 'startup' && (
        <Controller
          control={control}
          name="investor.isOpenToAllIndustries"
          render={({ field }) => (
            <SwitchRow
              label={t('profile.openToAllIndustries')}
              description={t('setup.basics.openToAllHint')}
              hasDivider={false}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="website"
        label={t('setup.basics.website')}
        note={t('common.optional')}
        placeholder={t('setup.basics.websitePlaceholder')}
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
