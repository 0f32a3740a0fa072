export const form = {
  counter: '{{length}} / {{maxLength}}',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  newPasswordHint: 'Mindestens {{minLength}} Zeichen.',
  minimumPrefix: 'Min. €',
  maximumPrefix: 'Max. €',
  minimumLabel: 'Minimum in Euro',
  maximumLabel: 'Maximum in Euro',
};
