import { removeCheckpoint } from '@/lib/db/checkpoint';
import { listEnrollments, upsertEnrollment } from '@/lib/db/enrollments';
import { recomputeRecords } from '@/lib/db/records';
import { hasSession, insertSessions, removeSession } from '@/lib/db/sessions';
import { raiseLongestStreak } from '@/lib/db/settings';
import { loadTrainingLog } from '@/lib/db/statistics';
import { advanceEnrollment, findActiveEnrollment } from '@/lib/domain/enrollment';
import { listHolds, toSession } from '@/lib/domain/session-draft';
import { calculateLongestStreak } from '@/lib/domain/streak';
import type { SessionDraft } from '@/types/active-session';

import type { ActionContext } from './context';

/** One transaction. Saving the same draft again changes nothing. */
export function saveSession(
  { services, database }: ActionContext,
  draft: SessionDraft,
): Promise<void> {
  const session = toSession(draft);
  const setResults = listHolds(draft).map((hold, order) => ({
    ...hold,
    id: services.createId(),
    sessionId: session.id,
    order,
  }));

  return database.runTransaction(async (sql) => {
    await removeCheckpoint(sql);
    if (await hasSession(sql, session.id)) return;

    await insertSessions(sql, [session], setResults);
    await recomputeRecords(sql);
    const enrollment = findActiveEnrollment(await listEnrollments(sql));
    if (enrollment) await upsertEnrollment(sql, advanceEnrollment(enrollment, session));
    await raiseLongestStreak(sql, calculateLongestStreak(await loadTrainingLog(sql)));
  });
}

/** Leaves enrollments and the longest streak unchanged. */
export function deleteSession({ database }: ActionContext, sessionId: string): Promise<void> {
  return database.runTransaction(async (sql) => {
    await removeSession(sql, sessionId);
    await recomputeRecords(sql);
  });
}
