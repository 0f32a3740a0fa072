export const likes = {
  title: 'Likes für dich',
  intro: 'Der beste Fit zuerst. Like zurück, und ihr habt ein Match.',
  like: '{{name}} liken',
  pass: 'Nein danke zu {{name}}',
  emptyTitle: 'Keine offenen Likes.',
  emptyMessage: 'Wer dich likt, erscheint zuerst hier.',
  discover: 'Zu „Entdecken“',
};
