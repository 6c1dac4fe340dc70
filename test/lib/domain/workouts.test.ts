import { calculateDurationMs } from '@/lib/domain/sets';
import {
  createWorkoutForm,
  reduceWorkoutForm,
  validateWorkoutForm,
} from '@/lib/domain/workout-form';
import { createDuplicateName, expandWorkout } from '@/lib/domain/workouts';
import { createWorkoutFixture } from '@/test/fixtures/entities';

const CLASSIC_STEP = { variantId: 'classic', side: null, holdSec: 60, restAfterSec: 20 };
const SIDE_STEP = { variantId: 'side', side: 'both', holdSec: 30, restAfterSec: 10 };

function validateWorkout(overrides) {
  return validateWorkoutForm(createWorkoutForm(createWorkoutFixture(overrides)));
}

function createSteps(stepCount, overrides = {}) {
  return Array(stepCount).fill({ ...CLASSIC_STEP, ...overrides });
}

describe('a side step with both sides and a classic step, in 2 rounds', () => {
  const sets = expandWorkout({ steps: [SIDE_STEP, CLASSIC_STEP], rounds: 2 });

  it('expands to 6 holds', () => {
    expect(sets.map((set) => set.side ?? set.variantId)).toEqual([
      'left',
      'right',
      'classic',
      'left',
      'right',
      'classic',
    ]);
  });

  it('lasts 5:00 without the final rest', () => {
    expect(calculateDurationMs(sets)).toBe(300_000);
  });
});

describe('validation', () => {
  it.each([
    ['a name of 40 emoji', { name: '💪'.repeat(40) }],
    ['20 steps with both sides', { steps: Array(20).fill(SIDE_STEP) }],
    ['a 5 s hold with no rest', { steps: createSteps(1, { holdSec: 5, restAfterSec: 0 }) }],
    [
      'a 600 s hold with 300 s rest',
      { steps: createSteps(1, { holdSec: 600, restAfterSec: 300 }) },
    ],
    ['exactly 90:00', { steps: createSteps(1, { holdSec: 486, restAfterSec: 60 }), rounds: 10 }],
  ])('accepts %s', (_title, overrides) => {
    expect(validateWorkout(overrides).definition).toMatchObject(overrides);
  });

  it.each([
    ['a name of spaces', { name: '   ' }],
    ['a name of 41 characters', { name: 'x'.repeat(41) }],
    ['no steps', { steps: [] }],
    ['21 steps', { steps: createSteps(21) }],
    ['a 4 s hold', { steps: createSteps(1, { holdSec: 4 }) }],
    ['a 601 s hold', { steps: createSteps(1, { holdSec: 601 }) }],
    ['a 301 s rest', { steps: createSteps(1, { restAfterSec: 301 }) }],
    ['0 rounds', { rounds: 0 }],
    ['11 rounds', { rounds: 11 }],
    ['more than 90:00', { steps: createSteps(1, { holdSec: 487, restAfterSec: 60 }), rounds: 10 }],
  ])('rejects %s', (_title, overrides) => {
    expect(validateWorkout(overrides).definition).toBeNull();
  });

  it('trims the name', () => {
    expect(validateWorkout({ name: ' Core ' }).definition.name).toBe('Core');
  });

  it('drops the side when a step changes to a variant without sides', () => {
    const form = createWorkoutForm(createWorkoutFixture({ steps: [SIDE_STEP] }));

    const changed = reduceWorkoutForm(form, {
      type: 'editStep',
      index: 0,
      changes: { variantId: 'pushup' },
    });

    expect(validateWorkoutForm(changed).definition.steps[0].side).toBeNull();
  });
});

it.each([
  ['Core', 'Core (copy)'],
  ['💪'.repeat(40), `${'💪'.repeat(33)} (copy)`],
])('names the duplicate of %s within 40 code points', (name, expected) => {
  expect(createDuplicateName(name, '(copy)')).toBe(expected);
});
