export const COMMUNITIES = [
  { name: 'Alpha Batch', code: 'ALPHA1', isClosed: false },
  { name: 'Munich Climate Club', code: 'CLIMATE', isClosed: false },
  { name: 'Nordic Founders', code: 'NORDIC', isClosed: false },
  { name: 'Winter Cohort', code: 'WINTER24', isClosed: true },
] as const;

export type CommunityCode = (typeof COMMUNITIES)[number]['code'];
