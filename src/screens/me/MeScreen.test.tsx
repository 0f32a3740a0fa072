import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failRequest, neverRespond } from '../../../test/fakeBackend';
import { PARTNER_ID } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { flushPromises } from '../../../test/testApp';
import { ToastHost } from '../../components/ToastHost';
import { selectAppPhase, selectLanguage, swipeProfile } from '../../store';
import { foregroundChanged } from '../../store/deviceSlice';
import { MeScreen } from './MeScreen';

beforeEach(() => jest.useFakeTimers());

function renderScreen(options = {}) {
  return renderWithApp(
    <>
      <MeScreen />
      <ToastHost />
    </>,
    options,
  );
}

function createPushService(register) {
  return () => ({ register, unregister: async () => {}, onMatch: () => () => {} });
}

test('the own card shows the key facts', async () => {
  await renderScreen();

  expect(screen.getByText('Voltfield')).toBeOnTheScreen();
  expect(screen.getByText('Seed · Raising €1.5M · Berlin')).toBeOnTheScreen();
});

test('Pause visibility saves the status and marks the card', async () => {
  const { backend } = await renderScreen();

  await pressControl('Pause visibility', 'switch');

  expect(backend.getRequests('PUT /profile')[0].body.status).toBe('paused');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('a switch moves before the server answers', async () => {
  const { backend } = await renderScreen();
  backend.on('PATCH /account', neverRespond);

  await pressControl('Notifications', 'switch');

  expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('a switch moves back after a failed save, and the cause is named', async () => {
  const { backend } = await renderScreen();
  backend.on('PATCH /account', failRequest('timeout'));

  await pressControl('Notifications', 'switch');

  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  expect(screen.getByText(/didn't answer in time/)).toBeOnTheScreen();
});

test('the notice of a denied permission ends on return from the system settings', async () => {
  const register = jest.fn().mockResolvedValueOnce('denied').mockResolvedValue('granted');
  const { store, services } = await renderScreen({
    services: { createPushService: createPushService(register) },
  });

  await pressControl('Open settings');
  expect(services.system.openSettings).toHaveBeenCalled();
  act(() => store.dispatch(foregroundChanged(false)));
  act(() => store.dispatch(foregroundChanged(true)));
  await act(flushPromises);

  expect(screen.queryByText(/blocks notifications/)).toBeNull();
});

test('choosing a language overrides that of the device', async () => {
  const { store } = await renderScreen();

  await pressControl('Language');
  await pressControl('Deutsch', 'radio');

  expect(selectLanguage(store.getState())).toBe('de');
});

test('Contact support names the address when no mail app opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler for mailto'));
  await renderScreen();

  await pressControl('Contact support');

  expect(screen.getByText(/Write to support@example.com/)).toBeOnTheScreen();
});

test('Log out asks nothing when every write has been sent', async () => {
  const { store } = await renderScreen();

  await pressControl('Log out');

  expect(selectAppPhase(store.getState())).toBe('signedOut');
});

test('Log out asks first when a write is queued', async () => {
  const { store, services } = await renderScreen();
  act(() => {
    services.connectivity.setOnline(false);
    store.dispatch(swipeProfile({ toId: PARTNER_ID, decision: 'like' }));
  });

  await pressControl('Log out');
  expect(selectAppPhase(store.getState())).toBe('ready');
  await pressControl('Log out anyway');

  expect(selectAppPhase(store.getState())).toBe('signedOut');
});
