import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../../api/generated/limits';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles, radii } from '../../../theme';
import { EMPTY_FOUNDER } from '../form/values';
import { LongTextField } from './LongTextField';
import type { StepProps } from './types';

type CardProps = StepProps & {
  index: number;
  /** Absent for the only founder. */
  onRemove: (() => void) | undefined;
};

function FounderCard({ form: { control, setFocus }, index, onRemove }: CardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const path = `startup.founders.${index}` as const;
  const number = index + 1;
  const title = t('setup.founders.title', { number });
  return (
    <View role="group" aria-label={title} style={styles.card}>
      {onRemove && (
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={Trash}
            label={t('setup.founders.remove', { number })}
            onPress={onRemove}
          />
        </View>
      )}
      <FormTextField
        control={control}
        name={`${path}.name`}
        label={t('setup.founders.name')}
        maxLength={limits.founderNameMaxLength}
        autoComplete={index === 0 ? 'name' : 'off'}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus(`${path}.role`)}
      />
      <FormTextField
        control={control}
        name={`${path}.role`}
        label={t('setup.founders.role')}
        placeholder={t('setup.founders.rolePlaceholder')}
        maxLength={limits.founderRoleMaxLength}
        onNext={() => setFocus(`${path}.bio`)}
      />
      <LongTextField
        control={control}
        name={`${path}.bio`}
        label={t('setup.founders.bio')}
        maxLength={limits.founderBioMaxLength}
        minLineCount={2}
      />
    </View>
  );
}

export function FoundersField({ form }: StepProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'startup.founders',
  });
  const maxCount = limits.founderMaxCount;
  return (
    <Field
      label={t('setup.founders.label')}
      note={t('form.selectionCount', { selectedCount: fields.length, maxCount })}
    >
      {fields.map(({ id }, index) => (
        <FounderCard
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < maxCount && (
        <Button
          label={t('setup.founders.add')}
          icon={Plus}
          variant="secondary"
          isSmall
          onPress={() => append(EMPTY_FOUNDER)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 12, padding: 16, borderRadius: radii.box, backgroundColor: colors.surfaceMuted },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginRight: -12 },
  title: { flex: 1 },
}));
