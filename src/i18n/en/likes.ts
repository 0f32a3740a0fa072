export const likes = {
  title: 'Likes you',
  intro: 'Best fit first. Like one back and you have a match.',
  like: 'Like {{name}}',
  pass: 'Pass on {{name}}',
  emptyTitle: 'No likes are waiting.',
  emptyMessage: 'Whoever likes you shows up here first.',
  discover: 'Go to Discover',
};
