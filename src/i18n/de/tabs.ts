export const tabs = {
  Discover: 'Entdecken',
  Matches: 'Matches',
  Me: 'Ich',
  withBadge: '{{name}}, {{count}} neu',
};
