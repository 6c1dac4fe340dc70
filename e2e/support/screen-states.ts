import type { AppDriver } from './app-driver';

type Step = (app: AppDriver) => Promise<void>;

/** A state of the app: a dev scenario, a route, and the steps that follow. */
type ScreenState = [name: string, scenario: string, path: string, ...steps: Step[]];

type GetLabel = (t: AppDriver['t']) => string | RegExp;

function pressButton(getLabel: GetLabel): Step {
  return (app) => app.pressControl(getLabel(app.t));
}

function selectOption(getLabel: GetLabel): Step {
  return (app) => app.pressControl(getLabel(app.t), 'radio');
}

function runTimer(durationMs: number): Step {
  return async (app) => {
    await app.waitForTimer();
    await app.advanceClock(durationMs);
  };
}

const startDay16 = pressButton((t) => t('programs.startDay', { day: 16 }));
const startClassic = pressButton((t) => t('variants.classic.name'));
const pressStop = pressButton((t) => t('timer.stop'));
const pressSave = pressButton((t) => t('common.save'));
const pressErase = pressButton((t) => t('settings.erase'));
const pressRestart = pressButton((t) => t('programs.restart'));
const selectAllTime = selectOption((t) => new RegExp(`^${t('progress.ranges.all')}$`));
const toggleReminder: Step = (app) => app.page.getByRole('switch').first().click();
const enterName: Step = (app) => app.fillField(app.t('workouts.name'), 'Evening core');
const enterShortHold: Step = (app) => app.page.getByRole('textbox').nth(3).fill('3');

const SESSION_STATES: ScreenState[] = [
  ['picker', 'regular', '/quick-hold'],
  ['timer-prep', 'regular', '/', startDay16, runTimer(0)],
  ['timer-hold', 'regular', '/', startDay16, runTimer(86_000)],
  ['timer-final-seconds', 'regular', '/', startDay16, runTimer(41_200)],
  ['timer-rest', 'regular', '/', startDay16, runTimer(201_000)],
  [
    'timer-paused',
    'regular',
    '/',
    startDay16,
    runTimer(20_000),
    pressButton((t) => t('timer.pause')),
  ],
  ['timer-stop-dialog', 'regular', '/', startDay16, runTimer(20_000), pressStop],
  ['timer-restored', 'restored', '/'],
  [
    'timer-many-sets',
    'regular',
    '/workouts',
    pressButton(() => /^(Start|Započni): Ninety/),
    runTimer(1_900_000),
  ],
  ['timer-free-no-record', 'empty', '/', startClassic, runTimer(26_000)],
  ['timer-free-before-record', 'regular', '/', startClassic, runTimer(52_000)],
  ['timer-free-past-record', 'regular', '/', startClassic, runTimer(80_000)],
  ['summary-free', 'regular', '/', startClassic, runTimer(80_000), pressStop],
  ['summary-record', 'summary-record', '/'],
  ['summary-partial', 'summary-partial', '/'],
  ['summary-background', 'summary-background', '/'],
  ['summary-largest', 'summary-largest', '/'],
  [
    'summary-correction',
    'summary-partial',
    '/',
    pressButton(() => /^(Set|Serija) 3/),
    (app) => app.fillField(app.t('summary.correctionLabel'), '15'),
  ],
  [
    'summary-long-note',
    'summary-background',
    '/',
    (app) => app.fillField(app.t('summary.note'), 'Steady breathing helped. '.repeat(9)),
  ],
  ['summary-discard-dialog', 'summary-record', '/', pressButton((t) => t('common.discard'))],
  ['summary-write-error', 'write-error', '/', startClassic, runTimer(45_000), pressStop, pressSave],
];

const PROGRAM_STATES: ScreenState[] = [
  ['home-first-launch', 'empty', '/'],
  ['home-no-program', 'equal-holds', '/'],
  ['home-day-ready', 'regular', '/'],
  ['home-done-today', 'done-today', '/'],
  ['home-before-rest', 'before-rest', '/'],
  ['home-rest-day', 'rest-day', '/'],
  ['home-after-rest', 'after-rest', '/'],
  ['home-finished', 'finished', '/'],
  ['home-pause-notice', 'pause-expired', '/'],
  ['programs', 'regular', '/programs'],
  ['programs-finished', 'finished', '/programs'],
  ['program-ready', 'regular', '/program/beginner-30'],
  ['program-locked', 'done-today', '/program/beginner-30'],
  [
    'program-rest-day',
    'rest-day',
    '/program/beginner-30',
    pressButton((t) => `${t('common.day', { day: 7 })},`),
  ],
  ['program-not-started', 'empty', '/program/side-dynamic-21'],
  ['program-finished', 'finished', '/program/beginner-30'],
  ['program-restart-dialog', 'after-rest', '/program/beginner-30', pressRestart],
  [
    'program-abandon-dialog',
    'regular',
    '/program/advanced-30',
    pressButton((t) => t('programs.startDay', { day: 1 })),
  ],
];

const HISTORY_STATES: ScreenState[] = [
  ['history', 'regular', '/history'],
  ['history-empty', 'empty', '/history'],
  ['history-no-match', 'one-hold', '/history', selectOption((t) => t('history.sources.program'))],
  ['session-detail', 'regular', '/session/partial'],
  ['session-delete-dialog', 'regular', '/session/partial', pressButton((t) => t('history.delete'))],
  ['progress', 'regular', '/progress'],
  [
    'progress-touched',
    'regular',
    '/progress',
    (app) => app.pressControl(/^(Line|Linijski)/, 'img'),
    (app) => app.page.getByRole('button').nth(3).click(),
  ],
  ['progress-empty', 'empty', '/progress'],
  ['progress-one-point', 'one-hold', '/progress'],
  ['progress-equal-values', 'equal-holds', '/progress'],
  ['progress-long-gaps', 'long-gaps', '/progress', selectAllTime],
  ['progress-ten-years', 'sessions-10000', '/progress', selectAllTime],
];

const EDITOR_STATES: ScreenState[] = [
  ['workouts', 'regular', '/workouts'],
  ['workouts-empty', 'empty', '/workouts'],
  [
    'workout-delete-dialog',
    'regular',
    '/workouts',
    pressButton((t) => `${t('common.delete')}: Morning`),
  ],
  ['workout-new', 'empty', '/workout/new'],
  ['workout-invalid-hold', 'regular', '/workout/morning', enterShortHold],
  [
    'workout-too-long',
    'regular',
    '/workout/largest',
    (app) => app.page.getByRole('textbox').nth(1).fill('60'),
  ],
  [
    'workout-variant-dialog',
    'empty',
    '/workout/new',
    pressButton((t) => t('workouts.step', { step: 1 })),
  ],
  [
    'workout-discard-dialog',
    'empty',
    '/workouts',
    pressButton((t) => t('workouts.new')),
    enterName,
    pressButton((t) => t('common.back')),
  ],
  ['workout-write-error', 'write-error', '/workout/new', enterName, pressSave],
  ['reminders', 'exact-alarms', '/reminders', toggleReminder],
  ['reminders-empty', 'empty', '/reminders'],
  ['reminders-denied', 'permission-denied', '/reminders', toggleReminder],
  ['reminders-scheduling-error', 'scheduling-error', '/reminders', toggleReminder],
  ['reminders-limit', 'reminder-limit', '/reminders'],
  ['reminder-edit', 'regular', '/reminders/morning'],
  [
    'reminder-no-weekday',
    'regular',
    '/reminders/evening',
    (app) => app.pressControl(/^(Saturday|subota)/, 'checkbox'),
    (app) => app.pressControl(/^(Sunday|nedelja)/, 'checkbox'),
  ],
  [
    'reminder-delete-dialog',
    'regular',
    '/reminders/morning',
    pressButton((t) => t('reminders.delete')),
  ],
  ['settings', 'regular', '/settings'],
  ['settings-write-error', 'write-error', '/settings', selectOption(() => '10 s')],
  ['settings-erase-dialog', 'regular', '/settings', pressErase],
  [
    'settings-erase-final-dialog',
    'regular',
    '/settings',
    pressErase,
    pressButton((t) => t('settings.eraseContinue')),
  ],
];

const ERROR_STATES: ScreenState[] = [
  ['error-open', 'open-error', '/'],
  ['error-newer-database', 'newer-database', '/'],
  ['error-read', 'read-error', '/history'],
  ['error-render', 'render-error', '/reminders/new'],
  ['error-not-found', 'empty', '/missing'],
];

/** Every screen, dialog and empty or error state. Screenshots and accessibility tests share it. */
export const SCREEN_STATES = [
  ...SESSION_STATES,
  ...PROGRAM_STATES,
  ...HISTORY_STATES,
  ...EDITOR_STATES,
  ...ERROR_STATES,
];

/** Long enough for queries, cross-fades and entering animations. */
const SETTLE_MS = 800;

export async function openScreenState(
  app: AppDriver,
  [, scenario, path, ...steps]: ScreenState,
): Promise<void> {
  await app.openUrl(`${path}?scenario=${scenario}`);
  for (const step of steps) await step(app);
  await app.page.waitForTimeout(SETTLE_MS);
}
