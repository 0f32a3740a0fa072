import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { toApiFailure } from '../store';

/** Returns a `catch` handler that names the cause of a failed call in a toast. */
export function useFailureToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return error => {
    const failure = toApiFailure(error);
    if (failure.kind !== 'cancelled') {
      showToast('error', t(`errors.${failure.kind === 'refused' ? failure.code : failure.kind}`));
    }
  };
}
