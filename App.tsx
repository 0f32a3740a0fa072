import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';

type Props = {
  services: Services;
};

export function App({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider />
    </ServicesContext>
  );
}
