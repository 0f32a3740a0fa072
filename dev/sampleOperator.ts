import type { AppConfig } from '../src/services/types';

export const SAMPLE_OPERATOR: AppConfig['operator'] = {
  name: 'Roundmate Example GmbH',
  address: 'Musterstraße 1, 80331 München, Germany',
  supportEmail: 'support@roundmate.example',
};
