import type { TFunction } from 'i18next';
import { toApiFailure } from '../store';

/** Names the cause of a failed call. A call that the member cancelled has no message. */
export function getFailureMessage(t: TFunction, error: unknown): string | undefined {
  const failure = toApiFailure(error);
  if (failure.kind === 'cancelled') {
    return undefined;
  }
  return t(`errors.${failure.kind === 'refused' ? failure.code : failure.kind}`);
}
