import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend, failRequest, refuseRequest } from '../../../test/fakeBackend';
import { pressControl } from '../../../test/interactions';
import { renderWithApp } from '../../../test/render';
import { CommunitiesSection } from './CommunitiesSection';

const ALPHA_BATCH = { id: 'community-1', name: 'Alpha Batch' };

function renderSection(routes = {}) {
  const backend = createFakeBackend();
  Object.entries(routes).forEach(([pattern, responder]) => backend.on(pattern, responder));
  return renderWithApp(<CommunitiesSection />, { backend });
}

async function submitCode(code) {
  fireEvent.changeText(screen.getByLabelText('Join with code'), code);
  await pressControl('Join');
}

afterEach(() => jest.useRealTimers());

test('a join shows the tag and clears the field', async () => {
  await renderSection({ 'POST /communities/join': ALPHA_BATCH });

  await submitCode('alpha1 ');

  expect(screen.getByText('Alpha Batch')).toBeOnTheScreen();
  expect(screen.getByLabelText('Join with code')).toHaveDisplayValue('');
});

test.each([
  ['Code not found', refuseRequest(404, 'code_not_found')],
  ['Already joined', refuseRequest(409, 'already_joined')],
  ['This community is closed', refuseRequest(423, 'community_closed')],
  ["The server didn't answer in time. Try again.", failRequest('timeout')],
])('a failed join shows "%s" and keeps the code', async (message, responder) => {
  await renderSection({ 'POST /communities/join': responder });

  await submitCode('ZZZ999');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Join with code')).toHaveDisplayValue('ZZZ999');
});

test('a blank code is not sent, so it costs no attempt', async () => {
  const { backend } = await renderSection();

  await submitCode('  ');

  expect(screen.getByText('Enter the code that you were given.')).toBeOnTheScreen();
  expect(backend.getRequests('POST /communities/join')).toEqual([]);
});

test('a block counts down and then allows joining again', async () => {
  await renderSection({
    'POST /communities/join': refuseRequest(429, 'join_blocked', { retryAfterSeconds: 90 }),
  });
  jest.useFakeTimers();

  await submitCode('ALPHA1');
  expect(screen.getByText(/Try again in 2 minutes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

  act(() => jest.advanceTimersByTime(30_000));
  expect(screen.getByText(/Try again in 1 minute\./)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test('Leave removes the tag after a confirmation', async () => {
  const { backend } = await renderSection({ 'GET /communities': { communities: [ALPHA_BATCH] } });

  await pressControl('Leave Alpha Batch');
  expect(backend.getRequests('DELETE /communities/:id/membership')).toEqual([]);
  await pressControl('Leave');

  expect(backend.getRequests('DELETE /communities/community-1/membership')).toHaveLength(1);
  expect(screen.queryByText('Alpha Batch')).toBeNull();
});

test('a failed load can be repeated', async () => {
  const { backend } = await renderSection({ 'GET /communities': refuseRequest(500, 'internal') });
  backend.on('GET /communities', { communities: [ALPHA_BATCH] });

  await pressControl('Try again');

  expect(screen.getByText('Alpha Batch')).toBeOnTheScreen();
});
