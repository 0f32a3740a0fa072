import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLanguage } from '../../i18n';
import { emptyFilter, saveFilter, selectFilter, useAppDispatch, useAppSelector } from '../../store';
import { FilterFields } from './FilterFields';
import { toFilter, toFilterValues } from './filterForm';

type Props = {
  onDismissed: () => void;
};

/** `discarding` lasts while the dialog leaves: iOS cannot dismiss a sheet that presents one. */
type Phase = 'editing' | 'confirmingDiscard' | 'discarding' | 'closed';

/** Opens when it mounts, with the stored filter. */
export function FiltersSheet({ onDismissed }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const [phase, setPhase] = useState<Phase>('editing');
  const form = useForm({ mode: 'onTouched', defaultValues: toFilterValues(filter, language) });
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async values => {
    await dispatch(saveFilter(toFilter(values))).unwrap();
    setPhase('closed');
  });

  function resetFilter() {
    form.reset(toFilterValues(emptyFilter, language), { keepDefaultValues: true });
    void submit();
  }

  return (
    <Sheet
      isVisible={phase !== 'closed'}
      title={t('filters.title')}
      isFullHeight
      onClose={() => setPhase(isDirty ? 'confirmingDiscard' : 'closed')}
      onDismissed={onDismissed}
    >
      <SheetBody
        footer={
          <>
            <ErrorText message={error} />
            <View style={styles.buttons}>
              <Button
                label={t('filters.reset')}
                variant="secondary"
                isDisabled={isSubmitting}
                onPress={resetFilter}
                style={styles.reset}
              />
              <Button
                label={t('filters.apply')}
                isLoading={isSubmitting}
                onPress={submit}
                style={styles.apply}
              />
            </View>
          </>
        }
      >
        <View style={styles.fields}>
          <FilterFields form={form} />
        </View>
      </SheetBody>
      <ConfirmDialog
        isVisible={phase === 'confirmingDiscard'}
        icon={SlidersHorizontal}
        title={t('form.discardTitle')}
        message={t('filters.discardMessage')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        onConfirm={() => setPhase('discarding')}
        onCancel={() => setPhase('editing')}
        onDismissed={() => phase === 'discarding' && setPhase('closed')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 18, paddingBottom: 12 },
  buttons: { flexDirection: 'row', gap: 10 },
  reset: { flexGrow: 1, flexShrink: 1 },
  apply: { flexGrow: 3, flexShrink: 1 },
});
