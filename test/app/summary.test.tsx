import { screen } from '@testing-library/react-native';

import { createRange } from '@/lib/domain/arrays';
import { createFreeDraft, createProgramDraft, createWorkoutDraft } from '@/test/fixtures/drafts';
import { createWorkoutFixture } from '@/test/fixtures/entities';
import {
  advanceClock,
  backgroundApp,
  dispatchEvent,
  enterText,
  getControl,
  pressControl,
  relaunchApp,
  renderApp,
} from '@/test/support/app';

function openSummary(checkpoint = createFreeDraft({ holdMs: 45_000 }), drafts = []) {
  return renderApp({ seed: { checkpoint, drafts } });
}

describe('a partial program day', () => {
  const draft = createProgramDraft({ holdTimesMs: [20_000, 12_000] });

  it('says that the day stays open', async () => {
    await openSummary(draft);

    expect(screen.getByText(/day 1 stays open/)).toBeOnTheScreen();
  });

  it('shows the unreached set as not done', async () => {
    await openSummary(draft);

    expect(screen.getAllByText('Not done')).toHaveLength(1);
  });
});

it('shows the sets of the largest workout in parts', async () => {
  const steps = createRange(20).map(() => ({
    variantId: 'side',
    side: 'both',
    holdSec: 5,
    restAfterSec: 0,
  }));
  await openSummary(createWorkoutDraft({ workout: createWorkoutFixture({ steps, rounds: 10 }) }));

  await pressControl('Show more sets (392)');

  expect(screen.getAllByLabelText(/^Set \d/)).toHaveLength(58);
});

describe('correction', () => {
  it('removes the record badge when the time drops to the record', async () => {
    await openSummary(undefined, [createFreeDraft({ holdMs: 40_000 })]);
    expect(screen.getByText('New record!')).toBeOnTheScreen();

    await pressControl(/^Set 1/);
    await enterText('Seconds held', '40,0');
    await pressControl('Set time');

    expect(screen.queryByText('New record!')).toBeNull();
  });

  it('names the range for a time above the measured one', async () => {
    await openSummary();

    await pressControl(/^Set 1/);
    await enterText('Seconds held', '45.1');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 0 to 45.0 seconds.');
    expect(getControl('Set time')).toBeDisabled();
  });

  it('offers the time at which a free hold left the foreground', async () => {
    const device = await renderApp({ seed: { settings: { prepSec: 0 } } });
    await pressControl(/^Classic plank/);
    await advanceClock(8300);
    await backgroundApp(device, 600_000);
    await pressControl('Stop');

    await pressControl('Use 0:08.3');

    expect(getControl('Set 1, Classic, held 0:08.3')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores the note and the effort', async () => {
    const device = await openSummary();
    await enterText('Note', ' Steady ');
    await pressControl('4, Hard', 'radio');

    await pressControl('Save');

    expect((await device.dumpTables()).sessions).toMatchObject([{ note: 'Steady', effort: 4 }]);
  });

  it('keeps a note over 200 characters and disables Save', async () => {
    await openSummary();

    await enterText('Note', 'x'.repeat(201));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(201));
    expect(getControl('Save')).toBeDisabled();
  });

  it('shows the record on Home after a restart', async () => {
    const device = await openSummary();
    await pressControl('Save');

    await relaunchApp(device);

    expect(getControl('Classic plank, best 0:45.0')).toBeOnTheScreen();
  });

  it('keeps the summary after a failed write, and saves on retry', async () => {
    const device = await openSummary();
    await enterText('Note', 'Keep me');
    device.connection.failStatements(/INTO set_results/);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save your session. Try again.");

    device.connection.failStatements(null);
    await pressControl('Save');

    expect((await device.dumpTables()).sessions).toMatchObject([{ note: 'Keep me' }]);
  });
});

describe('discarding', () => {
  it('asks on Back', async () => {
    const device = await openSummary();

    await dispatchEvent(() => device.backButton.emit());

    expect(screen.getByText('Discard this session?')).toBeOnTheScreen();
  });

  it('returns Home with no record after the confirmation', async () => {
    await openSummary();

    await pressControl('Discard');
    await pressControl('Discard session');

    expect(getControl('Classic plank, no record yet')).toBeOnTheScreen();
  });
});
