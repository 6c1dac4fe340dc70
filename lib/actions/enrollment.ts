import { abandonActiveEnrollment, upsertEnrollment } from '@/lib/db/enrollments';
import { createEnrollment } from '@/lib/domain/enrollment';
import type { SqlConnection } from '@/lib/services/types';
import type { Enrollment, ProgramId } from '@/types/program';

import type { ActionContext } from './context';

/** Abandons the active enrollment, if any, and enrolls at day 1. sql must be in a transaction. */
export async function replaceActiveEnrollment(
  { services }: ActionContext,
  sql: SqlConnection,
  programId: ProgramId,
): Promise<Enrollment> {
  const enrollment = createEnrollment(services.createId(), programId, services.clock.read().wallMs);
  await abandonActiveEnrollment(sql);
  await upsertEnrollment(sql, enrollment);
  return enrollment;
}

export async function restartProgram(context: ActionContext, programId: ProgramId): Promise<void> {
  await context.database.runTransaction((sql) => replaceActiveEnrollment(context, sql, programId));
}
