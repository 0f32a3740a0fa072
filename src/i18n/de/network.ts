export const network = {
  waitingTitle: 'Schlechte Verbindung – bitte warten…',
  stalledMessage: 'Das dauert länger als sonst.',
  offline: 'Du bist offline und siehst den letzten Stand.',
  offlineWithSwipes_one: 'Du bist offline. {{count}} Swipe wird später gesendet.',
  offlineWithSwipes_other: 'Du bist offline. {{count}} Swipes werden später gesendet.',
};
