import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { getFailureMessage } from './failureMessage';

/** Returns a `catch` handler that names the cause of a failed call in a toast. */
export function useFailureToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return error => {
    const message = getFailureMessage(t, error);
    if (message) {
      showToast('error', message);
    }
  };
}
