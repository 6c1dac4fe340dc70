import type { ActionContext } from '@/lib/actions/context';
import { removeCheckpoint, writeCheckpoint } from '@/lib/db/checkpoint';
import { createCheckpoint } from '@/lib/domain/timer/suspension';
import type { ActiveSession } from '@/types/active-session';

/**
 * Returns a function that stores session's checkpoint, or removes it for null, without blocking the
 * timer. The write repeats every few seconds, so onFailure is called only once per session.
 */
export function createCheckpointWriter(
  { database, services }: ActionContext,
  onFailure: () => void,
): (session: ActiveSession | null) => void {
  let failedSessionId: string | undefined;

  return (session) => {
    const checkpoint = session && createCheckpoint(session, services.clock.read());
    database
      .run((sql) => (checkpoint ? writeCheckpoint(sql, checkpoint) : removeCheckpoint(sql)))
      .catch((error: unknown) => {
        services.logError(error);
        if (session === null || session.plan.sessionId === failedSessionId) return;
        failedSessionId = session.plan.sessionId;
        onFailure();
      });
  };
}
