import { useStore } from 'zustand';

import type { SessionRequest } from '@/lib/actions/plan-session';
import type { SessionCommands } from '@/stores/active-session-store';
import type { ActiveSession } from '@/types/active-session';

import { useRuntime } from './runtime';
import { type Mutation, useAction } from './use-stored-data';

export function useActiveSession(): ActiveSession | null {
  return useStore(useRuntime().sessionStore, (state) => state.session);
}

export function useSessionStage(): ActiveSession['stage'] | null {
  return useStore(useRuntime().sessionStore, (state) => state.session?.stage ?? null);
}

export function useSessionCommands(): SessionCommands {
  return useStore(useRuntime().sessionStore, (state) => state.commands);
}

/** The navigator shows the timer as soon as the session exists. */
export function useStartSession(): (request: SessionRequest) => void {
  const { start } = useSessionCommands();
  return useAction([], (_context, request: SessionRequest) => start(request)).mutate;
}

export function useSaveSession(): Mutation<void> {
  return useAction([], useSessionCommands().save, { hasInlineError: true });
}

export function useDiscardSession(): Mutation<void> {
  return useAction([], useSessionCommands().discard);
}
