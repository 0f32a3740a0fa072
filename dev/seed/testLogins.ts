import type { ProfileKind } from '../../src/api/generated/schema';

export type TestLogin = { kind: ProfileKind; name: string; email: string; password: string };

/** The password of every seeded account. */
export const SEED_PASSWORD = 'roundmate-dev';

/** One seeded account per kind. This module imports nothing from Node, so the app can load it. */
export const TEST_LOGINS: TestLogin[] = [
  { kind: 'startup', name: 'Gridwise', email: 'hello@gridwise.example', password: SEED_PASSWORD },
  {
    kind: 'investor',
    name: 'Alpenglow Ventures',
    email: 'hello@alpenglow-ventures.example',
    password: SEED_PASSWORD,
  },
  {
    kind: 'corporate',
    name: 'Voltaris Energy',
    email: 'hello@voltaris-energy.example',
    password: SEED_PASSWORD,
  },
];
