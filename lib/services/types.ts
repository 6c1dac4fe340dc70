import type { ComponentType, ReactNode } from 'react';

import type { TimeOfDay, Timestamp, Weekday } from '@/types/calendar';
import type { Language } from '@/types/settings';
import type { ClockReading, CueKind } from '@/types/timer';

export type Unsubscribe = () => void;

export interface Clock {
  /** Whole milliseconds. The monotonic clock does not advance while the device sleeps. */
  read(): ClockReading;
  /** A Date whose local fields show timestamp in the phone's current time zone. */
  toLocalTime(timestamp: Timestamp): Date;
}

export type AppVisibility = 'foreground' | 'background';

export interface AppStateSource {
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
}

export interface BackButton {
  /** While subscribed, Android's Back calls listener and does nothing else. */
  subscribe(listener: () => void): Unsubscribe;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Preferences {
  /** null until the user chooses a language. */
  getLanguage(): Promise<Language | null>;
  setLanguage(language: Language): Promise<void>;
}

export interface RegionSettings {
  language: Language;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export interface Region {
  read(): RegionSettings;
}

export interface SoundPlayer {
  /** Configures the audio session and loads the clips. */
  prepare(): Promise<void>;
  /** volume is 0..1. */
  play(cue: CueKind, volume: number): Promise<void>;
  stop(): void;
}

export interface Haptics {
  vibrate(cue: Exclude<CueKind, 'countdown'>): Promise<void>;
  playSelectionFeedback(): Promise<void>;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationScheduler {
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Returns the notification id. */
  scheduleWeekly(weekday: Weekday, hour: number, minute: number, text: string): Promise<string>;
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
}

export interface NotificationTaps {
  subscribe(listener: () => void): Unsubscribe;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** null where exact alarms need no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  uses24HourClock: boolean;
  label: string;
  /** The formatted value, for a picker that opens as a dialog. */
  children: ReactNode;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  clock: Clock;
  appState: AppStateSource;
  backButton: BackButton;
  openConnection: () => Promise<SqlConnection>;
  preferences: Preferences;
  region: Region;
  sound: SoundPlayer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  notificationScheduler: NotificationScheduler;
  notificationTaps: NotificationTaps;
  systemSettings: SystemSettings;
  TimePicker: ComponentType<TimePickerProps>;
  createId: () => string;
  logError: (error: unknown) => void;
}
