import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ActionContext } from '@/lib/actions/context';
import { planSession, type SessionRequest } from '@/lib/actions/plan-session';
import { saveSession } from '@/lib/actions/sessions';
import { loadCheckpoint, removeCheckpoint } from '@/lib/db/checkpoint';
import { createDraft } from '@/lib/domain/session-draft';
import {
  advanceTimer,
  collectHoldTimes,
  createTimer,
  pauseTimer,
  resumeTimer,
  skipPhase,
  stopTimer,
  type TimerTransition,
} from '@/lib/domain/timer/engine';
import { buildPhases } from '@/lib/domain/timer/phases';
import {
  applyBackgroundInterval,
  isPauseExpired,
  restoreCheckpoint,
} from '@/lib/domain/timer/suspension';
import type { ActiveSession, SessionDraft, TimerSession } from '@/types/active-session';
import type { ClockReading, TimerUpdate } from '@/types/timer';

import { createCheckpointWriter } from './checkpoint-writer';
import { createCuePlayer } from './cue-player';
import type { NoticeKind } from './notice-store';
import { createTimerScheduler } from './timer-scheduler';

export interface SessionCommands {
  /** Reopens the session that a terminated process left behind. */
  restore(): Promise<void>;
  start(request: SessionRequest): Promise<void>;
  pause(): void;
  resume(): void;
  skip(): void;
  stop(): void;
  enterBackground(): void;
  enterForeground(): void;
  editDraft(edit: (draft: SessionDraft) => SessionDraft): void;
  /** On a failed write it rejects and the draft stays; so does discard. */
  save(): Promise<void>;
  discard(): Promise<void>;
}

export interface ActiveSessionState {
  /** Changes on a cue, phase change or command, never on a display tick. */
  session: ActiveSession | null;
  commands: SessionCommands;
}

interface SessionEvents {
  /** Sessions or enrollments were written. */
  onTrainingChange: () => void;
  onNotice: (kind: NoticeKind) => void;
}

export function createActiveSessionStore(
  context: ActionContext,
  { onTrainingChange, onNotice }: SessionEvents,
): StoreApi<ActiveSessionState> {
  const { database, services } = context;
  const { clock } = services;
  const cuePlayer = createCuePlayer(context);
  const writeCheckpoint = createCheckpointWriter(context, () => onNotice('checkpointFailed'));
  const scheduler = createTimerScheduler(services, {
    onEventDue: () => applyTransition(advanceTimer),
    onCheckpointDue: persistCheckpoint,
  });
  let backgroundStart: ClockReading | null = null;
  /** true while a start, save or discard is in flight. Other commands are ignored meanwhile. */
  let isBusy = false;

  function getSessionIfIdle(): ActiveSession | null {
    return isBusy ? null : store.getState().session;
  }

  function setSession(session: ActiveSession | null): void {
    const timer = session?.stage === 'timer' && backgroundStart === null ? session.timer : null;
    scheduler.schedule(timer?.status === 'running' ? timer : null);
    if (session !== store.getState().session) store.setState({ session });
  }

  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    isBusy = true;
    try {
      await operation();
    } finally {
      isBusy = false;
    }
  }

  function persistCheckpoint(): void {
    writeCheckpoint(store.getState().session);
  }

  function commitSession(session: ActiveSession | null): void {
    setSession(session);
    persistCheckpoint();
  }

  function applyUpdate(session: TimerSession, { timer, cue }: TimerUpdate): void {
    if (cue !== null && backgroundStart === null) cuePlayer.play(cue);

    if (timer.status === 'finished') {
      commitSession(createDraft(session, timer.holdTimesMs));
      return;
    }
    setSession({ ...session, timer, isRestored: session.isRestored && timer.status === 'paused' });
    if (timer.phaseIndex !== session.timer.phaseIndex || timer.status !== session.timer.status) {
      persistCheckpoint();
    }
  }

  function applyTransition(transition: TimerTransition): void {
    const session = getSessionIfIdle();
    if (session?.stage !== 'timer') return;
    applyUpdate(session, transition(session.timer, clock.read().monotonicMs));
  }

  async function saveDraft(draft: SessionDraft): Promise<void> {
    await saveSession(context, draft);
    onTrainingChange();
    setSession(null);
  }

  /** After a failed write the summary opens, so that the user can retry. */
  async function saveExpiredSession(session: TimerSession): Promise<void> {
    const draft = createDraft(session, collectHoldTimes(session.timer, clock.read().monotonicMs));
    if (draft === null) return commitSession(null);
    const expiredDraft = { ...draft, isExpired: true };
    try {
      await saveDraft(expiredDraft);
      onNotice('savedAfterPause');
    } catch (error) {
      services.logError(error);
      commitSession(expiredDraft);
    }
  }

  /** Applies transition unless the pause limit has passed, which ends the session instead. */
  async function continueSession(transition: TimerTransition): Promise<void> {
    const session = getSessionIfIdle();
    if (session?.stage !== 'timer') return;
    if (isPauseExpired(session.timer, clock.read().monotonicMs)) {
      await runExclusively(() => saveExpiredSession(session));
    } else {
      applyTransition(transition);
    }
  }

  const commands: SessionCommands = {
    async restore() {
      const checkpoint = await database.run(loadCheckpoint);
      if (checkpoint === null) return;
      await cuePlayer.prepare();
      setSession(restoreCheckpoint(checkpoint, clock.read()));
      await continueSession(advanceTimer);
    },

    async start(request) {
      if (store.getState().session !== null) return;
      await runExclusively(async () => {
        await cuePlayer.prepare();
        const plan = await planSession(context, request);
        const timer = createTimer(buildPhases(plan), clock.read().monotonicMs);
        const session: TimerSession = {
          stage: 'timer',
          plan,
          timer,
          isRestored: false,
          backgroundHoldMs: null,
        };
        // In the same task as the start, so that the first cue precedes the screen's first render.
        applyUpdate(session, advanceTimer(timer, timer.phaseStartMs));
        persistCheckpoint();
        // Day 1 creates an enrollment.
        if (plan.origin.programDayIndex === 1) onTrainingChange();
      });
    },

    pause: () => applyTransition(pauseTimer),
    resume: () => void continueSession(resumeTimer),
    skip: () => applyTransition(skipPhase),
    stop: () => applyTransition(stopTimer),

    enterBackground() {
      if (backgroundStart !== null) return;
      backgroundStart = clock.read();
      // An interrupted clip would otherwise resume on foreground.
      services.sound.stop();
      applyTransition(advanceTimer);
      if (getSessionIfIdle()?.stage === 'timer') persistCheckpoint();
    },

    enterForeground() {
      const start = backgroundStart;
      backgroundStart = null;
      const session = getSessionIfIdle();
      if (start === null || session?.stage !== 'timer') return;
      setSession(applyBackgroundInterval(session, start, clock.read()));
      void continueSession(advanceTimer);
    },

    editDraft(edit) {
      const session = getSessionIfIdle();
      if (session?.stage === 'summary') commitSession(edit(session));
    },

    async save() {
      const session = getSessionIfIdle();
      if (session?.stage === 'summary') await runExclusively(() => saveDraft(session));
    },

    discard: () =>
      runExclusively(async () => {
        await database.run(removeCheckpoint);
        setSession(null);
      }),
  };

  const store = createStore<ActiveSessionState>(() => ({ session: null, commands }));
  return store;
}
