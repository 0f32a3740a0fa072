export const form = {
  counter: '{{length}} / {{maxLength}}',
  selectionCount: '{{selectedCount}} of {{maxCount}}',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  newPasswordHint: 'At least {{minLength}} characters.',
  minimumPrefix: 'Min €',
  maximumPrefix: 'Max €',
  minimumLabel: 'Minimum in euros',
  maximumLabel: 'Maximum in euros',
};
