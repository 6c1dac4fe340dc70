import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ActionContext } from '@/lib/actions/context';
import type { SqlConnection } from '@/lib/services/types';

import { type DataScope, useRuntime } from './runtime';

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

export interface MutationOptions {
  /** The screen shows the error itself. Otherwise a notice reports it. */
  hasInlineError?: boolean;
  mutationKey?: string[];
}

/** When queryKey changes, the previous data stays on screen until the new data arrives. */
export function useStoredQuery<Data>(
  queryKey: [DataScope, ...unknown[]],
  read: (sql: SqlConnection) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useRuntime().context;
  return useQuery<Data>({
    queryKey,
    queryFn: () => database.run(read),
    placeholderData: keepPreviousData,
  });
}

/** The mutation stays pending until the queries of scopes have been refreshed. */
export function useAction<Input, Result = void>(
  scopes: readonly DataScope[],
  action: (context: ActionContext, input: Input) => Promise<Result>,
  { hasInlineError = false, mutationKey }: MutationOptions = {},
): Mutation<Input, Result> {
  const { context, noticeStore, refreshData } = useRuntime();
  return useMutation({
    mutationKey,
    mutationFn: (input: Input) => action(context, input),
    onError(error) {
      context.services.logError(error);
      if (!hasInlineError) noticeStore.getState().show('actionFailed');
    },
    onSettled: () => Promise.all(scopes.map(refreshData)),
  });
}
