import { screen } from '@testing-library/react-native';

import { listCustomWorkouts } from '@/lib/db/custom-workouts';
import { createWorkoutFixture } from '@/test/fixtures/entities';
import { enterText, getControl, pressControl, renderApp } from '@/test/support/app';

const CLASSIC_STEP = { variantId: 'classic', side: null, holdSec: 60, restAfterSec: 20 };
const PUSHUP_STEP = { variantId: 'pushup', side: null, holdSec: 10, restAfterSec: 5 };

function openList(overrides = {}) {
  return renderApp({ url: '/workouts', seed: { workouts: [createWorkoutFixture(overrides)] } });
}

async function openEditor(overrides) {
  const device = await openList(overrides);
  await pressControl('Edit: Core');
  return device;
}

async function openNewWorkout() {
  const device = await renderApp({ url: '/workouts' });
  await pressControl('New workout');
  return device;
}

describe('list', () => {
  it('shows the steps, rounds and duration', async () => {
    await openList({ steps: [CLASSIC_STEP, PUSHUP_STEP], rounds: 2 });

    expect(screen.getByText('2 steps · 2 rounds')).toBeOnTheScreen();
    expect(screen.getByText('3:05')).toBeOnTheScreen();
  });

  it('duplicates a workout', async () => {
    await openList();

    await pressControl('Duplicate: Core');

    expect(getControl('Core (copy)', 'heading')).toBeOnTheScreen();
  });

  it('deletes a workout after the confirmation', async () => {
    await openList();

    await pressControl('Delete: Core');
    await pressControl('Delete');

    expect(screen.getByText('Create your first interval workout')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('shows no error on a new, untouched form', async () => {
    await openNewWorkout();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('lists a new workout under its name as typed', async () => {
    await openNewWorkout();
    await enterText('Name', `<b>"{{x}}" 100%`);

    await pressControl('Save');

    expect(getControl(`<b>"{{x}}" 100%`, 'heading')).toBeOnTheScreen();
  });

  it('stores a chosen variant, side, typed hold and stepped rest', async () => {
    const { connection } = await openEditor({ steps: [CLASSIC_STEP] });

    await pressControl('Step 1, Classic plank');
    await pressControl('Side plank', 'radio');
    await pressControl('Left', 'radio');
    await enterText('Step 1, Hold (s)', ' 030 ');
    await pressControl('Increase: Step 1, Rest after (s)');
    await pressControl('Save');

    expect(await listCustomWorkouts(connection)).toMatchObject([
      { steps: [{ variantId: 'side', side: 'left', holdSec: 30, restAfterSec: 25 }] },
    ]);
  });

  it('reorders steps', async () => {
    await openEditor({ steps: [CLASSIC_STEP, PUSHUP_STEP] });

    await pressControl('Move step 1 down');

    expect(getControl('Step 2, Classic plank')).toBeOnTheScreen();
  });

  it('updates the total when a step is added', async () => {
    await openEditor({ steps: [CLASSIC_STEP] });

    await pressControl('Add step');

    expect(screen.getByText('1:50')).toBeOnTheScreen();
  });

  it.each([
    ['Name', '   ', 'Enter a name of 1 to 40 characters.'],
    ['Step 1, Hold (s)', '5,5', 'Hold for 5 to 600 whole seconds.'],
    ['Step 1, Hold (s)', '487', 'A workout can last up to 90 minutes.'],
    ['Step 1, Rest after (s)', '', 'Rest for 0 to 300 whole seconds.'],
    ['Rounds', '11', 'Choose 1 to 10 rounds.'],
  ])('names the limit and disables Save when %s is %j', async (label, text, message) => {
    await openEditor({ steps: [{ ...CLASSIC_STEP, restAfterSec: 60 }], rounds: 10 });

    await enterText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getControl('Save')).toBeDisabled();
  });

  it('names the step limit when the last step is removed', async () => {
    await openEditor();

    await pressControl('Remove step 1');

    expect(screen.getByRole('alert')).toHaveTextContent('A workout has 1 to 20 steps.');
  });

  it('disables Add step at 20 steps', async () => {
    await openEditor({ steps: Array(20).fill(PUSHUP_STEP) });

    expect(getControl('Add step')).toBeDisabled();
  });

  it('keeps the input after a failed write', async () => {
    const { connection } = await openNewWorkout();
    await enterText('Name', 'Core');
    connection.failStatements(/INTO custom_workouts/);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save your workout. Try again.");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Core');
  });

  it('keeps the input when the write and the read after it both fail', async () => {
    const { connection } = await openEditor();
    await enterText('Name', 'Renamed');
    connection.failStatements(/custom_workouts/);

    await pressControl('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('leaves without a question when nothing changed', async () => {
    await openEditor();

    await pressControl('Back');

    expect(getControl('Start: Core')).toBeOnTheScreen();
  });

  it('leaves with unsaved changes only after the confirmation', async () => {
    await openEditor();
    await enterText('Name', 'Renamed');

    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await pressControl('Discard');

    expect(getControl('Start: Core')).toBeOnTheScreen();
  });
});
