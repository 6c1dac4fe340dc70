import { getWeekday, toLocalDate, toTimeOfDay } from '@/lib/domain/local-date';
import type { NotificationPermission, NotificationScheduler } from '@/lib/services/types';
import type { Weekday } from '@/types/calendar';

import { FakeEmitter } from './device';

interface ScheduledNotification {
  id: string;
  weekday: Weekday;
  hour: number;
  minute: number;
  text: string;
}

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly taps = new FakeEmitter();
  /** Method names, in call order. */
  readonly calls: (keyof NotificationScheduler)[] = [];
  scheduled: ScheduledNotification[] = [];

  /** An undetermined permission is granted on request. */
  private permission: NotificationPermission = 'undetermined';
  private schedulingCallCount = 0;
  private failingCallNumber: number | null = null;

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  /** Makes one scheduleWeekly call throw; 1 is the next call. */
  failSchedulingCall(callNumber: number): void {
    this.failingCallNumber = this.schedulingCallCount + callNumber;
  }

  /** Returns the texts that the system would deliver at time. */
  fireAt(time: Date): string[] {
    const weekday = getWeekday(toLocalDate(time));
    const { hour, minute } = toTimeOfDay(time);
    return this.scheduled
      .filter((item) => item.weekday === weekday && item.hour === hour && item.minute === minute)
      .map((item) => item.text);
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.calls.push('requestPermission');
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async getPermission(): Promise<NotificationPermission> {
    this.calls.push('getPermission');
    return this.permission;
  }

  async scheduleWeekly(
    weekday: Weekday,
    hour: number,
    minute: number,
    text: string,
  ): Promise<string> {
    this.calls.push('scheduleWeekly');
    this.schedulingCallCount += 1;
    if (this.schedulingCallCount === this.failingCallNumber) {
      throw new Error(`injected failure in scheduleWeekly call ${this.schedulingCallCount}`);
    }
    const id = `notification-${this.schedulingCallCount}`;
    this.scheduled.push({ id, weekday, hour, minute, text });
    return id;
  }

  async cancel(ids: string[]): Promise<void> {
    this.calls.push('cancel');
    this.scheduled = this.scheduled.filter((item) => !ids.includes(item.id));
  }

  async cancelAll(): Promise<void> {
    this.calls.push('cancelAll');
    this.scheduled = [];
  }
}
