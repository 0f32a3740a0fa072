import { screen } from '@testing-library/react-native';
import { failRequest } from '../../../test/fakeBackend';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { ToastHost } from '../../components/ToastHost';
import { selectAppPhase } from '../../store';
import { DeleteAccountScreen } from './DeleteAccountScreen';

beforeEach(() => jest.useFakeTimers());

async function openConfirmation() {
  const app = await renderWithApp(
    <>
      <DeleteAccountScreen />
      <ToastHost />
    </>,
  );
  await pressControl('Delete my account');
  return app;
}

test('declining the confirmation deletes nothing', async () => {
  const { backend } = await openConfirmation();

  await pressControl('Keep my account');

  expect(backend.getRequests('DELETE /account')).toEqual([]);
});

test('confirming deletes the account and ends the session', async () => {
  const { backend, store } = await openConfirmation();

  await pressControl('Delete for good');

  expect(backend.getRequests('DELETE /account')).toHaveLength(1);
  expect(selectAppPhase(store.getState())).toBe('signedOut');
});

test('a failed deletion keeps the session and names the cause', async () => {
  const { backend, store } = await openConfirmation();
  backend.on('DELETE /account', failRequest('timeout'));

  await pressControl('Delete for good');

  expect(screen.getByText(/didn't answer in time/)).toBeOnTheScreen();
  expect(selectAppPhase(store.getState())).toBe('ready');
});
