import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../services/ServicesContext';
import { toError } from '../../utils/toError';
import { RecoveryScreen } from './RecoveryScreen';

/** Reports a rendering error and shows the recovery screen. It does not depend on the store. */
export function RecoveryBoundary({ children }: PropsWithChildren) {
  const { crashReporter, system } = useServices();

  function reportError(error: unknown) {
    crashReporter.recordError(toError(error));
    // An error during the first render would otherwise leave the splash screen on top.
    void system.hideSplash();
  }

  return (
    <ErrorBoundary onError={reportError} FallbackComponent={RecoveryScreen}>
      {children}
    </ErrorBoundary>
  );
}
