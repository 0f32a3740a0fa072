import type { Client } from '../client';
import type { BlockInput, ReportInput } from '../generated/schema';

export function createSafetyResource(client: Client) {
  return {
    createReport: (data: ReportInput) => client({ method: 'POST', url: '/reports', data }),

    createBlock: (data: BlockInput) => client({ method: 'POST', url: '/blocks', data }),
  };
}
