import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { useServices } from '../../services/ServicesContext';
import {
  type LanguagePreference,
  languagePreferenceChanged,
  selectLanguagePreference,
  useAppDispatch,
  useAppSelector,
} from '../../store';

type Props = {
  isVisible: boolean;
  onClose: () => void;
};

const PREFERENCES: LanguagePreference[] = ['device', 'en', 'de'];

export function LanguageSheet({ isVisible, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const currentPreference = useAppSelector(selectLanguagePreference);
  return (
    <Sheet isVisible={isVisible} title={t('me.language.title')} onClose={onClose}>
      <SheetBody>
        <View role="radiogroup" aria-label={t('me.language.title')}>
          {PREFERENCES.map(preference => (
            <RadioRow
              key={preference}
              label={t(`me.language.${preference}`)}
              description={
                preference === 'device' ? t(`me.language.${system.getDeviceLanguage()}`) : undefined
              }
              isSelected={preference === currentPreference}
              onSelect={() => {
                dispatch(languagePreferenceChanged(preference));
                onClose();
              }}
            />
          ))}
        </View>
        <AppText variant="caption" color="textMuted">
          {t('me.language.hint')}
        </AppText>
      </SheetBody>
    </Sheet>
  );
}
