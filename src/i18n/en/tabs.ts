export const tabs = {
  Discover: 'Discover',
  Matches: 'Matches',
  Me: 'Me',
  withBadge: '{{name}}, {{count}} new',
};
