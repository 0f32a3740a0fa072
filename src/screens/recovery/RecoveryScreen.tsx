import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Wordmark } from '../../components/BrandMark';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { useServices } from '../../services/ServicesContext';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config.operator;
  return (
    <Screen>
      <ScreenHeader>
        <Wordmark />
      </ScreenHeader>
      <StateView
        icon={Wrench}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{
          label: t('common.tryAgain'),
          icon: RotateCw,
          onPress: () => resetErrorBoundary(),
        }}
      />
      <Footer>
        <AppText selectable variant="detail" color="textMuted" align="center">
          {t('recovery.support', { supportEmail })}
        </AppText>
      </Footer>
    </Screen>
  );
}
