import { fireEvent, screen } from '@testing-library/react-native';
import { refuseRequest } from '../../../test/fakeBackend';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { i18n } from '../../i18n';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords(currentPassword, newPassword) {
  fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressControl('Save password');
}

test('a short new password is not sent', async () => {
  const { backend } = await renderWithApp(<ChangePasswordScreen />);

  await submitPasswords('old password', 'short');

  expect(backend.getRequests('PUT /account/password')).toEqual([]);
});

test('a wrong current password is reported, and the new one is kept', async () => {
  const { backend } = await renderWithApp(<ChangePasswordScreen />);
  backend.on(
    'PUT /account/password',
    refuseRequest(400, 'validation_failed', { fields: { currentPassword: 'incorrect' } }),
  );

  await submitPasswords('wrong password', 'new password');

  expect(screen.getByText(i18n.t('validation.field.incorrect'))).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new password');
});
