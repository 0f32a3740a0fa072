import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode, FieldErrorCode, Match, Message } from '../src/api/generated/schema';
import { emptyFilter } from '../src/store/filterSlice';
import { sumBadgeCounts } from '../src/store/matchRules';
import { buildAccount, buildOwnProfile, buildSession } from './fixtures';

export type FakeRequest = {
  /** For example `POST /swipes`. */
  route: string;
  body: Record<string, unknown>;
  query: Record<string, unknown>;
  accessToken: string | null;
  config: InternalAxiosRequestConfig;
};

type Handler = (request: FakeRequest) => unknown;

/** A response body, or a function that returns one or a promise of one. */
type Responder = Handler | object | null;

/** Answers with an error status. */
export function refuseRequest(
  status: number,
  code: ErrorCode,
  details: { fields?: Record<string, FieldErrorCode>; retryAfterSeconds?: number } = {},
): Handler {
  return ({ config }) => {
    const data = { code, message: code, fields: details.fields };
    const headers = { 'retry-after': details.retryAfterSeconds?.toString() };
    const response = { status, statusText: '', data, headers, config };
    throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

/** Fails without a response. */
export function failRequest(kind: 'timeout' | 'offline'): Handler {
  return ({ config }) => {
    const code = kind === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
    throw new AxiosError(kind, code, config);
  };
}

export const neverRespond: Handler = () => new Promise(() => {});

function createResponseBody(responder: Responder, request: FakeRequest): unknown {
  return typeof responder === 'function' ? responder(request) : responder;
}

/** Answers after `delayMs`. */
export function delayResponse(delayMs: number, responder: Responder): Handler {
  return async request => {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    return createResponseBody(responder, request);
  };
}

/** Uses one responder for each request, and the last one from then on. */
export function respondInSequence(...responders: Responder[]): Handler {
  return request =>
    createResponseBody(
      (responders.length > 1 ? responders.shift() : responders[0]) ?? null,
      request,
    );
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

function createDefaultRoutes(): [string, Responder][] {
  const routes: Record<string, Responder> = {
    'POST /auth/signup': buildSession(),
    'POST /auth/login': buildSession(),
    'POST /auth/refresh': buildSession({ accessToken: 'access-2', refreshToken: 'refresh-2' }),
    'POST /auth/password-reset/confirm': buildSession(),
    'GET /account': buildAccount(),
    'PATCH /account': ({ body }) => buildAccount(body),
    'POST /account/email-verification/confirm': buildAccount({ isEmailVerified: true }),
    'GET /profile': buildOwnProfile(),
    'PUT /profile': ({ body }) => buildOwnProfile(body),
    'POST /media': { id: 'upload-1', url: '/media/upload-1' },
    'GET /filters': emptyFilter,
    'PUT /filters': ({ body }) => ({ ...emptyFilter, ...body }),
    'GET /communities': { communities: [] },
    'GET /discover': { suggestions: [], nextCursor: null },
    'GET /likes': { suggestions: [], totalCount: 0, nextCursor: null },
    'POST /swipes': { match: null },
    'GET /matches': { matches: [], badgeCount: 0, nextCursor: null },
    'GET /matches/:matchId/messages': { messages: [], hasMore: false },
  };
  return Object.entries(routes);
}

/**
 * An axios adapter in place of the server. By default the member has a live profile and empty
 * lists. Without a route, a write succeeds with no body and a read is 404.
 */
export function createFakeBackend() {
  const routes = createDefaultRoutes();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async config => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: config.params ?? {},
      accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null,
      config,
    };
    requests.push(request);
    const fallback = config.method === 'get' ? refuseRequest(404, 'not_found') : null;
    const route = routes.find(([pattern]) => matchesRoute(pattern, request.route));
    const body = await createResponseBody(route ? route[1] : fallback, request);
    return { status: 200, statusText: '', data: JSON.stringify(body), headers: {}, config };
  };

  return {
    adapter,
    requests,

    /** Replaces the answer to `pattern`, for example `GET /profiles/:id`. */
    on(pattern: string, responder: Responder) {
      routes.unshift([pattern, responder]);
    },

    getRequests: (pattern: string) => requests.filter(({ route }) => matchesRoute(pattern, route)),
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** Serves `matches` as one page, each of them by id, and `messages` with paging. */
export function serveMatches(backend: FakeBackend, matches: Match[], messages: Message[] = []) {
  backend.on('GET /matches', { matches, badgeCount: sumBadgeCounts(matches), nextCursor: null });
  matches.forEach(match => backend.on(`GET /matches/${match.id}`, match));
  backend.on('GET /matches/:matchId/messages', serveMessages(messages));
}

export function serveMessages(messages: Message[]): Handler {
  return ({ query: { after, before = Infinity, limit } }) => {
    const range = messages.filter(
      ({ sequenceNumber }) =>
        sequenceNumber > Number(after ?? 0) && sequenceNumber < Number(before),
    );
    const page = after === undefined ? range.slice(-Number(limit)) : range.slice(0, Number(limit));
    return { messages: page, hasMore: page.length < range.length };
  };
}

/** Serves `items` under `listName`, in pages whose cursor is an index. */
export function servePages(listName: string, items: unknown[], otherFields: object = {}): Handler {
  return ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    const nextCursor = end < items.length ? String(end) : null;
    return { [listName]: items.slice(start, end), nextCursor, ...otherFields };
  };
}
