import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { profileKindValues } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import type { RootScreenProps } from '../../navigation/routes';
import { profileDraftStarted, selectProfileDraft, useAppDispatch, useAppStore } from '../../store';
import { AccountActions } from './AccountActions';
import { createEmptyValues } from './form/values';
import { RoleOption } from './RoleOption';

export function RoleChoiceScreen({ navigation }: RootScreenProps<'RoleChoice'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [kind, setKind] = useState(() => selectProfileDraft(store.getState())?.values.kind);

  // Setup resumes on top of this screen, so that going back leads here as it did before.
  useEffect(() => {
    if (selectProfileDraft(store.getState())) {
      navigation.navigate('ProfileSetup');
    }
  }, [navigation, store]);

  function startSetup() {
    if (kind) {
      const values = selectProfileDraft(store.getState())?.values ?? createEmptyValues(kind);
      dispatch(profileDraftStarted({ ...values, kind }));
      navigation.navigate('ProfileSetup');
    }
  }

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={<Button label={t('common.continue')} isDisabled={!kind} onPress={startSetup} />}
    >
      <ScreenIntro title={t('setup.role.title')} message={t('setup.role.message')} />
      <View role="radiogroup" style={styles.options}>
        {profileKindValues.map(option => (
          <RoleOption
            key={option}
            kind={option}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </View>
      <AccountActions />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: 12 },
});
