export const form = {
  counter: '{{length}} / {{maxLength}}',
  selectionCount: '{{selectedCount}} von {{maxCount}}',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  newPasswordHint: 'Mindestens {{minLength}} Zeichen.',
  minimumPrefix: 'Min. €',
  maximumPrefix: 'Max. €',
  minimumLabel: 'Minimum in Euro',
  maximumLabel: 'Maximum in Euro',
};
