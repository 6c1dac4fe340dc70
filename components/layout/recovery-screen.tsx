import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ErrorState } from '@/components/shared/error-state';
import { useSessionCommands } from '@/lib/hooks/use-active-session';
import { useServices } from '@/lib/services/context';

import { ScreenFrame } from './screen';

/** Replaces the routes after a render error. A running timer pauses, since it is not visible. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logError } = useServices();
  const { pause } = useSessionCommands();
  useEffect(() => {
    logError(error);
    pause();
  }, [error, logError, pause]);

  return (
    <ScreenFrame>
      <ErrorState kind="render" onRetry={retry} />
    </ScreenFrame>
  );
}
