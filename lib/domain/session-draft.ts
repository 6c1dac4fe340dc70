import type { SessionDraft, TimerSession } from '@/types/active-session';
import type { Effort, Hold, Session, SessionStatus } from '@/types/session';

import { getItem, replaceItem, sumValues } from './arrays';
import { countCharacters } from './text-input';

export const MAX_NOTE_LENGTH = 200;
export const EFFORTS: readonly Effort[] = [1, 2, 3, 4, 5];

const MIN_COMPLETED_FREE_HOLD_MS = 5000;

/** Returns null when there is no hold time, and therefore nothing to save. */
export function createDraft(session: TimerSession, holdTimesMs: number[]): SessionDraft | null {
  if (sumValues(holdTimesMs) === 0) return null;
  return {
    stage: 'summary',
    plan: session.plan,
    backgroundHoldMs: session.backgroundHoldMs,
    measuredTimesMs: holdTimesMs,
    actualTimesMs: holdTimesMs,
    effort: null,
    note: '',
    isExpired: false,
  };
}

export function isNoteValid(note: string): boolean {
  return countCharacters(note) <= MAX_NOTE_LENGTH;
}

export function correctSetTime(
  draft: SessionDraft,
  setIndex: number,
  actualMs: number,
): SessionDraft {
  const measuredMs = getItem(draft.measuredTimesMs, setIndex);
  if (actualMs < 0 || actualMs > measuredMs) {
    throw new RangeError(
      `actualMs ${actualMs} is out of range 0..${measuredMs} for setIndex ${setIndex}`,
    );
  }
  return { ...draft, actualTimesMs: replaceItem(draft.actualTimesMs, setIndex, actualMs) };
}

/** The time at which a free hold left the foreground, while that would shorten the hold. */
export function getBackgroundCorrectionMs(draft: SessionDraft): number | null {
  const { backgroundHoldMs, actualTimesMs } = draft;
  if (backgroundHoldMs === null) return null;
  return backgroundHoldMs < getItem(actualTimesMs, 0) ? backgroundHoldMs : null;
}

/** The reached sets, with their corrected times. */
export function listHolds(draft: SessionDraft): Hold[] {
  return draft.actualTimesMs.map((actualMs, setIndex) => {
    const { variantId, side, targetMs } = getItem(draft.plan.sets, setIndex);
    return { variantId, side, targetMs, actualMs };
  });
}

function countCompletedSets(draft: SessionDraft): number {
  return listHolds(draft).filter(
    (hold) => hold.actualMs >= (hold.targetMs ?? MIN_COMPLETED_FREE_HOLD_MS),
  ).length;
}

export function getDraftStatus(draft: SessionDraft): SessionStatus {
  const isEverySetCompleted = countCompletedSets(draft) === draft.plan.sets.length;
  return isEverySetCompleted && !draft.isExpired ? 'completed' : 'partial';
}

export function toSession(draft: SessionDraft): Session {
  const { sessionId, startedAt, localDate, origin, sets } = draft.plan;
  return {
    ...origin,
    id: sessionId,
    startedAt,
    localDate,
    status: getDraftStatus(draft),
    plannedSetCount: sets.length,
    totalHoldMs: sumValues(draft.actualTimesMs),
    effort: draft.effort,
    note: draft.note.trim() || null,
  };
}
