export const network = {
  waitingTitle: 'Poor connection – waiting…',
  stalledMessage: 'This is taking longer than usual.',
  offline: "You're offline. Showing what was loaded last.",
  offlineWithSwipes_one: "You're offline. {{count}} swipe will be sent later.",
  offlineWithSwipes_other: "You're offline. {{count}} swipes will be sent later.",
};
