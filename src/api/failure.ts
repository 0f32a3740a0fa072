import { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import {
  errorCodeValues,
  type ErrorBody,
  type ErrorCode,
  type FieldErrorCode,
} from './generated/schema';

export type Refusal = {
  kind: 'refused';
  status: number;
  code: ErrorCode;
  fields: Record<string, FieldErrorCode>;
  retryAfterSeconds: number | null;
};

/** Why a call failed. Serializable, so that it can be part of an action and of the state. */
export type ApiFailure = { kind: 'offline' | 'timeout' | 'cancelled' } | Refusal;

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API call failed: ${JSON.stringify(failure)}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

const TRANSIENT_CODES: ErrorCode[] = ['internal', 'unavailable', 'rate_limited', 'unauthorized'];

function createRefusal(status: number, code: ErrorCode): Refusal {
  return { kind: 'refused', status, code, fields: {}, retryAfterSeconds: null };
}

/** A body without a known code comes from a proxy or a captive portal, not from the server. */
function parseRefusal({ status, data, headers }: AxiosResponse<Partial<ErrorBody> | null>) {
  const code = errorCodeValues.find(value => value === data?.code) ?? 'unavailable';
  return {
    ...createRefusal(status, code),
    fields: data?.fields ?? {},
    retryAfterSeconds: Number(headers['retry-after']) || null,
  };
}

export function isApiFailure(value: unknown): value is ApiFailure {
  return typeof value === 'object' && value !== null && 'kind' in value;
}

/** Classifies an error of axios, of the API client or of a thunk's `unwrap()`. */
export function toApiFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) {
    return error.failure;
  }
  if (isApiFailure(error)) {
    return error;
  }
  if (isCancel(error)) {
    return { kind: 'cancelled' };
  }
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return createRefusal(500, 'internal');
  }
  if (error.response) {
    return parseRefusal(error.response);
  }
  return { kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' };
}

export function isRefusal(failure: ApiFailure | null, code: ErrorCode): failure is Refusal {
  return failure?.kind === 'refused' && failure.code === code;
}

export function isTransientCode(code: ErrorCode): boolean {
  return TRANSIENT_CODES.includes(code);
}

/** Reports whether the same call can succeed later. */
export function isTransient(failure: ApiFailure): boolean {
  return failure.kind !== 'refused' || isTransientCode(failure.code);
}
