import { screen } from '@testing-library/react-native';

import { createProgramSeed } from '@/test/fixtures/seed';
import {
  advanceClock,
  backgroundApp,
  getControl,
  pressControl,
  renderApp,
} from '@/test/support/app';

/** Beginner days 1..dayCount are done from 03-01 on. */
function renderProgram(dayCount, now, url = '/') {
  return renderApp({ now, url, seed: createProgramSeed({ dayCount }) });
}

describe("today's card on Home", () => {
  it('previews the next day when today is done', async () => {
    await renderProgram(3, '2027-03-03T18:00');

    expect(getControl('Done for today', 'heading')).toBeOnTheScreen();
    expect(screen.getByText('Day 4 · 3 sets · 2:15')).toBeOnTheScreen();
  });

  it('shows the rest day with the streak kept', async () => {
    await renderProgram(6, '2027-03-07T18:00');

    expect(getControl('Rest day', 'heading')).toBeOnTheScreen();
    expect(screen.getByLabelText('6 day streak')).toBeOnTheScreen();
  });

  it('says after a rest day that day 8 keeps the streak', async () => {
    await renderProgram(6, '2027-03-08T18:00');

    expect(screen.getByText('Finish day 8 today to keep your streak.')).toBeOnTheScreen();
  });

  it('compares the first and last day of a finished program', async () => {
    await renderProgram(30, '2027-03-30T18:00');

    expect(screen.getByText('1:00')).toBeOnTheScreen();
    expect(screen.getByText('4:12')).toBeOnTheScreen();
  });

  it('opens the suggested program after a finished one', async () => {
    await renderProgram(30, '2027-03-31T18:00');

    await pressControl('Next: Advanced 30-day');

    expect(getControl('Start day 1')).toBeEnabled();
  });

  it('offers the next day at midnight', async () => {
    await renderProgram(1, '2027-03-01T23:59:59');

    await advanceClock(1000);

    expect(getControl('Start day 2')).toBeOnTheScreen();
  });

  it('offers the next day on foreground the next morning', async () => {
    const device = await renderProgram(1, '2027-03-01T22:00');

    await backgroundApp(device, 9 * 3_600_000);

    expect(getControl('Start day 2')).toBeOnTheScreen();
  });

  it('keeps a session on its date and offers the next day after travel to the east', async () => {
    const device = await renderProgram(1, '2027-03-01T18:00');

    device.clock.zoneShiftMs = 12 * 3_600_000;
    await backgroundApp(device, 1000);
    expect(getControl('Start day 2')).toBeOnTheScreen();
    await pressControl('History', 'tab');

    expect(getControl('Yesterday', 'heading')).toBeOnTheScreen();
  });

  it('offers the same day again after a partial attempt', async () => {
    await renderProgram(1, '2027-03-02T18:00');
    await pressControl('Start day 2');
    await advanceClock(8000);
    await pressControl('Stop');
    await pressControl('Stop session');

    await pressControl('Save');

    expect(getControl('Start day 2')).toBeOnTheScreen();
  });
});

describe('Programs', () => {
  it('shows the progress of each program', async () => {
    await renderProgram(15, '2027-03-16T18:00', '/programs');

    expect(screen.getAllByText(/of \d+ days/).map((text) => text.props.children)).toEqual([
      '15 of 30 days',
      '0 of 30 days',
      '0 of 21 days',
    ]);
  });

  it('creates no enrollment when Start on a card is pressed', async () => {
    const device = await renderApp({ url: '/programs' });

    await pressControl('Start: Advanced 30-day');

    expect((await device.dumpTables()).enrollments).toEqual([]);
  });
});

describe('program detail', () => {
  it('shows the sets of a tapped day', async () => {
    await renderApp({ url: '/program/beginner-30' });

    await pressControl('Day 30, Locked');

    expect(screen.getByText('3 × 1:00')).toBeOnTheScreen();
  });

  it('names the date on which the day after a rest day opens', async () => {
    await renderProgram(6, '2027-03-06T18:00', '/program/beginner-30');

    expect(screen.getByText('Day 8 opens on Mon, 8 Mar')).toBeOnTheScreen();
  });

  it('abandons the active program only after the confirmation', async () => {
    const device = await renderProgram(2, '2027-03-03T18:00', '/program/advanced-30');
    await pressControl('Start day 1');
    expect((await device.dumpTables()).enrollments).toMatchObject([{ status: 'active' }]);

    await pressControl('Abandon and start');

    expect((await device.dumpTables()).enrollments).toMatchObject([
      { status: 'abandoned' },
      { status: 'active' },
    ]);
  });

  it('disables day 1 of another program on a locked date', async () => {
    await renderProgram(2, '2027-03-02T18:00', '/program/advanced-30');

    expect(getControl('Start day 1')).toBeDisabled();
  });

  it('warns that a restart after a rest day ends the streak', async () => {
    await renderProgram(6, '2027-03-08T18:00', '/program/beginner-30');

    await pressControl('Restart program');

    expect(
      screen.getByText('This ends your 6-day streak, which only day 8 can keep.'),
    ).toBeOnTheScreen();
  });

  it('returns to day 1 on a confirmed restart', async () => {
    await renderProgram(4, '2027-03-05T18:00', '/program/beginner-30');

    await pressControl('Restart program');
    await pressControl('Restart');

    expect(getControl('Day 1, Next')).toBeOnTheScreen();
  });
});
