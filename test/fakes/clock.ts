import type { Clock } from '@/lib/services/types';
import type { ClockReading } from '@/types/timer';

/** Follows Jest's fake time. Each clock can also be shifted without firing any timeout. */
export class FakeClock implements Clock {
  /** The difference between the phone's time zone and the process's, after travel. */
  zoneShiftMs = 0;

  // Like a new process, each instance starts its monotonic clock at 0.
  private monotonicOffsetMs = -Date.now();
  private wallOffsetMs = 0;

  read(): ClockReading {
    return {
      monotonicMs: Date.now() + this.monotonicOffsetMs,
      wallMs: Date.now() + this.wallOffsetMs,
    };
  }

  toLocalTime(timestamp: number): Date {
    return new Date(timestamp + this.zoneShiftMs);
  }

  shift({ monotonicMs = 0, wallMs = 0 }: Partial<ClockReading>): void {
    this.monotonicOffsetMs += monotonicMs;
    this.wallOffsetMs += wallMs;
  }

  /** localTime is an ISO date and time with no offset. */
  setWallClock(localTime: string): void {
    this.wallOffsetMs = new Date(localTime).getTime() - Date.now();
  }
}
