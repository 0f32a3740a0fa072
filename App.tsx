import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Credentials } from './src/api/generated/schema';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';

type Props = {
  services: Services;
  renderWelcomeFooter?: (logIn: (credentials: Credentials) => void) => ReactNode;
};

export function App({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider />
    </ServicesContext>
  );
}
