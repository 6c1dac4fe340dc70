import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { deleteSession } from '@/lib/actions/sessions';
import {
  findSessionDetail,
  HISTORY_PAGE_SIZE,
  type HistoryCursor,
  listHistoryPage,
} from '@/lib/db/history';
import { hasAnySession } from '@/lib/db/sessions';
import type { HistoryEntry, HistoryFilter, SessionDetail } from '@/types/session';

import { useRuntime } from './runtime';
import { type Mutation, useAction, useStoredQuery } from './use-stored-data';

/** Only a full page can have a successor. */
function getNextCursor(page: HistoryEntry[]): HistoryCursor | null {
  return page[HISTORY_PAGE_SIZE - 1] ?? null;
}

function flattenPages({ pages }: { pages: HistoryEntry[][] }): HistoryEntry[] {
  return pages.flat();
}

export function useHistoryEntries(filter: HistoryFilter): UseInfiniteQueryResult<HistoryEntry[]> {
  const { database } = useRuntime().context;
  return useInfiniteQuery({
    queryKey: ['training', 'history', filter],
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | null }) =>
      database.run((sql) => listHistoryPage(sql, filter, pageParam)),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useHasSessions(): UseQueryResult<boolean> {
  return useStoredQuery(['training', 'hasSessions'], hasAnySession);
}

export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useStoredQuery(['training', 'session', sessionId], (sql) =>
    findSessionDetail(sql, sessionId),
  );
}

export function useDeleteSession(): Mutation<string> {
  return useAction(['training'], deleteSession);
}
