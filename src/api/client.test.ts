import axios from 'axios';
import {
  createFakeBackend,
  delayResponse,
  failRequest,
  neverRespond,
  refuseRequest,
  respondInSequence,
} from '../../test/fakeBackend';
import { createFakeTokenStore } from '../../test/fakeServices';
import { buildAccount, buildSession } from '../../test/fixtures';
import { advanceTime } from '../../test/testApp';
import { createApi } from './createApi';
import { toApiFailure } from './failure';

const BLOCKING = { isBlocking: true };

async function setUpApi() {
  const backend = createFakeBackend();
  const phases = [];
  axios.defaults.adapter = backend.adapter;
  const api = createApi({
    apiUrl: 'http://api.test',
    tokenStore: createFakeTokenStore(buildSession()),
    onWaitingPhaseChange: phase => phases.push(phase),
    onSessionExpired: jest.fn(),
  });
  await api.session.restoreSession();
  return { api, backend, phases };
}

beforeEach(() => jest.useFakeTimers());

describe('failures', () => {
  test('a refusal has the code, the field errors and Retry-After', async () => {
    const { api, backend } = await setUpApi();
    const details = { fields: { code: 'invalid' }, retryAfterSeconds: 540 };
    backend.on('POST /communities/join', refuseRequest(429, 'join_blocked', details));

    const failure = await api.communities.joinCommunity({ code: 'X' }).catch(toApiFailure);

    expect(failure).toEqual({ kind: 'refused', status: 429, code: 'join_blocked', ...details });
  });

  test('an answer without a known code counts as an unavailable server', async () => {
    const { api, backend } = await setUpApi();
    backend.on('GET /account', refuseRequest(404, undefined));

    expect(await api.account.getAccount().catch(toApiFailure)).toMatchObject({
      code: 'unavailable',
    });
  });

  test.each(['timeout', 'offline'])('a missing response is classified as %s', async kind => {
    const { api, backend } = await setUpApi();
    backend.on('GET /account', failRequest(kind));

    expect(await api.account.getAccount().catch(toApiFailure)).toEqual({ kind });
  });

  test('a call fails without a request while the device is offline', async () => {
    const { api, backend } = await setUpApi();
    api.setOnline(false);

    expect(await api.account.getAccount().catch(toApiFailure)).toEqual({ kind: 'offline' });
    expect(backend.requests).toEqual([]);
  });
});

describe('token refresh', () => {
  test('three requests that receive 401 together share one refresh', async () => {
    const { api, backend } = await setUpApi();
    const expired = refuseRequest(401, 'unauthorized');
    backend.on('GET /account', respondInSequence(expired, expired, expired, buildAccount()));
    backend.on('POST /auth/refresh', delayResponse(500, buildSession({ accessToken: 'access-2' })));

    const accounts = Promise.all([1, 2, 3].map(() => api.account.getAccount()));
    await advanceTime(500);

    expect(await accounts).toEqual(Array(3).fill(buildAccount()));
    expect(backend.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a second 401 is returned instead of refreshing again', async () => {
    const { api, backend } = await setUpApi();
    backend.on('GET /account', refuseRequest(401, 'unauthorized'));

    const failure = await api.account.getAccount().catch(toApiFailure);

    expect(failure).toMatchObject({ code: 'unauthorized' });
    expect(backend.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a late 401 for a replaced token is retried without another refresh', async () => {
    const { api, backend } = await setUpApi();
    const expired = refuseRequest(401, 'unauthorized');
    backend.on(
      'GET /account',
      respondInSequence(expired, delayResponse(500, expired), buildAccount()),
    );

    const accounts = Promise.all([api.account.getAccount(), api.account.getAccount()]);
    await advanceTime(500);

    expect(await accounts).toEqual([buildAccount(), buildAccount()]);
    expect(backend.getRequests('POST /auth/refresh')).toHaveLength(1);
  });
});

describe('waiting dialog', () => {
  async function startSlowCall() {
    const setup = await setUpApi();
    setup.backend.on('GET /matches', neverRespond);
    return { ...setup, result: setup.api.matches.listMatches({}, BLOCKING).catch(toApiFailure) };
  }

  test.each([
    [1_999, []],
    [2_000, ['waiting']],
    [14_999, ['waiting']],
    [15_000, ['waiting', 'stalled']],
  ])('after %i ms of a blocking call the phases are %j', async (durationMs, expectedPhases) => {
    const { phases } = await startSlowCall();

    await advanceTime(durationMs);

    expect(phases).toEqual(expectedPhases);
  });

  test('a background call never opens it', async () => {
    const { api, backend, phases } = await setUpApi();
    backend.on('GET /matches', neverRespond);

    void api.matches.listMatches({});
    await advanceTime(19_000);

    expect(phases).toEqual([]);
  });

  test('it stays open until the last slow call ends', async () => {
    const { api, backend, phases } = await setUpApi();
    backend.on(
      'GET /matches',
      respondInSequence(delayResponse(3_000, {}), delayResponse(5_000, {})),
    );

    void api.matches.listMatches({}, BLOCKING);
    void api.matches.listMatches({}, BLOCKING);
    await advanceTime(4_999);
    expect(phases).toEqual(['waiting']);

    await advanceTime(1);
    expect(phases).toEqual(['waiting', 'hidden']);
  });

  test('the time of a token refresh counts as waiting', async () => {
    const { api, backend, phases } = await setUpApi();
    backend.on(
      'GET /matches',
      respondInSequence(delayResponse(1_500, refuseRequest(401, 'unauthorized')), {}),
    );
    backend.on(
      'POST /auth/refresh',
      delayResponse(1_500, buildSession({ accessToken: 'access-2' })),
    );

    void api.matches.listMatches({}, BLOCKING);
    await advanceTime(3_000);

    expect(phases).toEqual(['waiting', 'hidden']);
  });

  test('Retry aborts the request and gives its caller the answer to a new one', async () => {
    const { api, backend, phases, result } = await startSlowCall();
    await advanceTime(15_000);
    backend.on('GET /matches', { matches: [] });

    api.waiting.retryCalls();

    expect(await result).toEqual({ matches: [] });
    expect(backend.requests[0].config.signal.aborted).toBe(true);
    expect(phases).toEqual(['waiting', 'stalled', 'waiting', 'hidden']);
  });

  test('Cancel fails the call and closes it', async () => {
    const { api, phases, result } = await startSlowCall();
    await advanceTime(15_000);

    api.waiting.cancelCalls();

    expect(await result).toEqual({ kind: 'cancelled' });
    expect(phases.at(-1)).toBe('hidden');
  });

  test('going offline fails the call and closes it', async () => {
    const { api, phases, result } = await startSlowCall();
    await advanceTime(2_000);

    api.setOnline(false);

    expect(await result).toEqual({ kind: 'offline' });
    await advanceTime(0);
    expect(phases).toEqual(['waiting', 'hidden']);
  });
});

test('an upload reports its progress', async () => {
  const { api, backend } = await setUpApi();
  const onProgress = jest.fn();
  backend.on('POST /media', ({ config }) => config.onUploadProgress({ progress: 0.4 }));

  await api.media.uploadMedia(new FormData(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.4]]);
});
