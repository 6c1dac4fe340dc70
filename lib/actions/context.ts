import type { i18n } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';

import { type Database, openDatabase } from '@/lib/db/database';
import type { Services } from '@/lib/services/types';

export interface ActionContext {
  services: Services;
  database: Database;
  i18n: i18n;
  /** Serializes every change to scheduled notifications, so that none leaves a duplicate. */
  enqueueReminderTask: LimitFunction;
}

export async function createActionContext(services: Services, i18n: i18n): Promise<ActionContext> {
  const database = await openDatabase(await services.openConnection());
  return { services, database, i18n, enqueueReminderTask: pLimit(1) };
}
