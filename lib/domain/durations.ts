import type { Session } from '@/types/session';

export const MS_PER_TENTH = 100;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

export function floorToStep(durationMs: number, stepMs: number): number {
  return Math.floor(durationMs / stepMs) * stepMs;
}

function ceilToStep(durationMs: number, stepMs: number): number {
  return Math.ceil(durationMs / stepMs) * stepMs;
}

/** m:ss, rounded down. Minutes do not wrap into hours. */
export function formatMinutesSeconds(durationMs: number): string {
  const minutes = Math.floor(durationMs / MS_PER_MINUTE);
  const seconds = Math.floor((durationMs % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** m:ss.t, rounded down. */
export function formatHoldTime(durationMs: number): string {
  const tenths = Math.floor((durationMs % MS_PER_SECOND) / MS_PER_TENTH);
  return `${formatMinutesSeconds(durationMs)}.${tenths}`;
}

/** mm:ss.t. A timed phase shows remaining time rounded up; a free hold, elapsed time. */
export function formatTimerDisplay(elapsedMs: number, phaseDurationMs: number | null): string {
  const displayedMs =
    phaseDurationMs === null ? elapsedMs : ceilToStep(phaseDurationMs - elapsedMs, MS_PER_TENTH);
  return formatHoldTime(displayedMs).padStart('mm:ss.t'.length, '0');
}

/** A free hold's total is one hold, so it keeps its tenths. */
export function formatSessionTotal({ source, totalHoldMs }: Session): string {
  return source === 'free' ? formatHoldTime(totalHoldMs) : formatMinutesSeconds(totalHoldMs);
}

/** s.t, rounded down. */
export function formatSeconds(durationMs: number): string {
  return (floorToStep(durationMs, MS_PER_TENTH) / MS_PER_SECOND).toFixed(1);
}

/** +5.0 s or −5.0 s; from 100 s on, +1:40.0. */
export function formatDifference(differenceMs: number): string {
  const sign = differenceMs < 0 ? '−' : '+';
  const sizeMs = Math.abs(differenceMs);
  return (
    sign + (sizeMs < 100 * MS_PER_SECOND ? `${formatSeconds(sizeMs)} s` : formatHoldTime(sizeMs))
  );
}
