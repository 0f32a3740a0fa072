import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeBackend, refuseRequest } from '../../../test/fakeBackend';
import { buildMatch, buildOwnProfile, buildSuggestions } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { advanceTime, flushPromises, setOnline } from '../../../test/testApp';
import { ProfileHeading } from '../../components/ProfileHeading';
import { emptyFilter } from '../../store';
import { DiscoverScreen } from './DiscoverScreen';

jest.mock('../../components/ProfileHeading', () => ({
  ProfileHeading: jest.fn(jest.requireActual('../../components/ProfileHeading').ProfileHeading),
}));

function createBackend() {
  const backend = createFakeBackend();
  backend.on('GET /discover', { suggestions: buildSuggestions(['A', 'B', 'C']), nextCursor: null });
  return backend;
}

async function dragCard(profileId, offsets) {
  const events = offsets.map(translationX => ({ state: State.ACTIVE, translationX }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`card-pan-${profileId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      ...events,
      { state: State.END, translationX: offsets.at(-1), velocityX: 0 },
    ]);
    await flushPromises();
  });
}

async function waitForSwipes(backend, expected) {
  await waitFor(
    () => expect(backend.getRequests('POST /swipes').map(({ body }) => body)).toEqual(expected),
    { timeout: 5_000 },
  );
}

afterEach(() => jest.useRealTimers());

test('a drag to the left passes the top card', async () => {
  const { backend } = await renderWithApp(<DiscoverScreen />, { backend: createBackend() });

  await dragCard('A', [-80, -160]);

  await waitForSwipes(backend, [{ toId: 'A', decision: 'pass' }]);
});

test('the accessibility action likes the top card', async () => {
  const { backend } = await renderWithApp(<DiscoverScreen />, { backend: createBackend() });

  fireEvent(screen.getByTestId('top-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'like' },
  });

  await waitForSwipes(backend, [{ toId: 'A', decision: 'like' }]);
});

test('presses during the exit animation swipe no further card', async () => {
  jest.useFakeTimers();
  const { backend } = await renderWithApp(<DiscoverScreen />, { backend: createBackend() });

  for (let pressIndex = 0; pressIndex < 3; pressIndex++) {
    await pressControl('Like');
    await act(() => advanceTime(50));
  }
  await act(() => advanceTime(1_000));

  expect(backend.getRequests('POST /swipes').map(({ body }) => body.toId)).toEqual(['A']);
});

test('crossing the commit threshold plays one haptic', async () => {
  const { services } = await renderWithApp(<DiscoverScreen />, { backend: createBackend() });

  await dragCard('A', [60, 120, 140, 20]);

  expect(services.haptics.playThreshold).toHaveBeenCalledTimes(1);
});

test('a drag causes no React render', async () => {
  const onRender = jest.fn();
  await renderWithApp(
    <Profiler id="discover" onRender={onRender}>
      <DiscoverScreen />
    </Profiler>,
    { backend: createBackend() },
  );
  onRender.mockClear();

  await dragCard('A', [40, 150, -150, 20]);

  expect(onRender).not.toHaveBeenCalled();
});

test('a swipe renders only the face of the card that joins the stack', async () => {
  const { backend } = await renderWithApp(<DiscoverScreen />, { backend: createBackend() });
  ProfileHeading.mockClear();

  await dragCard('A', [160]);
  await waitForSwipes(backend, [{ toId: 'A', decision: 'like' }]);

  expect(ProfileHeading.mock.calls.map(([props]) => props.profile.id)).toEqual(['C']);
});

test('a like that makes a match opens the match sheet with a haptic', async () => {
  const backend = createBackend();
  backend.on('POST /swipes', { match: buildMatch() });
  const { services } = await renderWithApp(<DiscoverScreen />, { backend });

  await dragCard('A', [160]);

  expect(await screen.findByText('Chat now', {}, { timeout: 5_000 })).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a failed load is not shown as an empty deck', async () => {
  const backend = createFakeBackend();
  backend.on('GET /discover', refuseRequest(500, 'internal'));

  await renderWithApp(<DiscoverScreen />, { backend });

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('No more suggestions.')).toBeNull();
});

test('"Resume" on the paused banner sets the profile live', async () => {
  const backend = createBackend();
  backend.on('GET /profile', buildOwnProfile({ status: 'paused' }));
  await renderWithApp(<DiscoverScreen />, { backend });

  fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
  fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
  await act(flushPromises);

  expect(backend.getRequests('PUT /profile')[0].body.status).toBe('live');
});

test('a radius does not count as a filter without a city', async () => {
  const backend = createBackend();
  backend.on('GET /profile', buildOwnProfile({ city: null, lat: null, lng: null }));
  backend.on('GET /filters', { ...emptyFilter, radiusKm: 50, stages: ['seed'] });

  await renderWithApp(<DiscoverScreen />, { backend });

  expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
});

test('the offline state does not claim to show cached cards', async () => {
  const app = await renderWithApp(<DiscoverScreen />);

  await act(() => setOnline(app, false));

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(screen.queryByText(/Showing what was loaded last/)).toBeNull();
});
