import type {
  AppStateSource,
  AppVisibility,
  BackButton,
  Haptics,
  KeepAwake,
  Preferences,
  Region,
  RegionSettings,
  SoundPlayer,
  SystemSettings,
  Unsubscribe,
} from '@/lib/services/types';
import type { Language } from '@/types/settings';
import type { CueKind } from '@/types/timer';

export class FakeEmitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

export class FakeAppState extends FakeEmitter<AppVisibility> implements AppStateSource {}

export class FakeBackButton extends FakeEmitter implements BackButton {}

export class FakePreferences implements Preferences {
  language: Language | null = null;

  async getLanguage(): Promise<Language | null> {
    return this.language;
  }

  async setLanguage(language: Language): Promise<void> {
    this.language = language;
  }
}

export class FakeRegion implements Region {
  settings: RegionSettings = { language: 'en', firstWeekday: 1, uses24HourClock: true };

  read(): RegionSettings {
    return this.settings;
  }
}

export class FakeSound implements SoundPlayer {
  readonly calls: { cue: CueKind; volume: number; timeMs: number }[] = [];
  stopCount = 0;

  async prepare(): Promise<void> {}

  async play(cue: CueKind, volume: number): Promise<void> {
    this.calls.push({ cue, volume, timeMs: Date.now() });
  }

  stop(): void {
    this.stopCount += 1;
  }
}

export class FakeHaptics implements Haptics {
  readonly calls: { cue: CueKind; timeMs: number }[] = [];
  selectionFeedbackCount = 0;

  async vibrate(cue: CueKind): Promise<void> {
    this.calls.push({ cue, timeMs: Date.now() });
  }

  async playSelectionFeedback(): Promise<void> {
    this.selectionFeedbackCount += 1;
  }
}

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  async activate(): Promise<void> {
    this.isActive = true;
  }

  async deactivate(): Promise<void> {
    this.isActive = false;
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly openedScreens: ('app' | 'exactAlarms')[] = [];
  readonly openExactAlarmSettings: SystemSettings['openExactAlarmSettings'];

  constructor({ hasExactAlarmSetting = false } = {}) {
    this.openExactAlarmSettings = hasExactAlarmSetting
      ? async () => void this.openedScreens.push('exactAlarms')
      : null;
  }

  readonly openAppSettings = async (): Promise<void> => {
    this.openedScreens.push('app');
  };
}
