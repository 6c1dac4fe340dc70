import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createRange } from '@/lib/domain/arrays';
import { createFreeDraft, createWorkoutDraft } from '@/test/fixtures/drafts';
import { createWorkoutFixture } from '@/test/fixtures/entities';
import { dispatchEvent, getControl, pressControl, renderApp } from '@/test/support/app';

const workout = createWorkoutFixture({ name: 'Deleted workout', rounds: 3 });
const drafts = [
  createFreeDraft({ date: '2027-02-24', variantId: 'pushup' }),
  {
    ...createWorkoutDraft({ date: '2027-02-28', workout, holdTimesMs: [60_000, 9000] }),
    effort: 4,
    note: '<b>{{x}}</b>',
  },
  createFreeDraft({ date: '2027-03-01' }),
];

function openHistory(seedDrafts = drafts) {
  return renderApp({ url: '/history', seed: { drafts: seedDrafts } });
}

describe('History', () => {
  it('groups sessions by date, newest first', async () => {
    await openHistory();

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'History',
      'Today',
      'Yesterday',
      'Wed, 24 Feb',
    ]);
  });

  it('shows the record and partial badges on a row', async () => {
    await openHistory();

    expect(getControl(/Deleted workout/)).toHaveTextContent(/1 of 3 sets1:09RecordPartial$/);
  });

  it('says when the combined filters match nothing', async () => {
    await openHistory();

    await pressControl('Custom', 'radio');
    await pressControl('Push-up', 'radio');

    expect(screen.getByText('No matching sessions')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await openHistory(createRange(40).map(() => createFreeDraft()));
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);

    await dispatchEvent(() => fireEvent(getList(), 'endReached'));

    expect(getList().props.data).toHaveLength(40);
  });

  it.each(['Hard · 4 of 5', '<b>{{x}}</b>', '0:09.0', '1 more set was not done'])(
    'shows %s in the detail',
    async (text) => {
      await openHistory();

      await pressControl(/Deleted workout/);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('shows the empty state after the only session is deleted', async () => {
    await openHistory([createFreeDraft()]);

    await pressControl(/Classic plank/);
    await pressControl('Delete session');
    await pressControl('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  function openProgress() {
    const holds = [
      ['2027-01-30', 90_000],
      ['2027-01-31', 20_000],
      ['2027-02-20', 50_000],
      ['2027-03-01', 45_500],
    ];
    return renderApp({
      url: '/progress',
      seed: { drafts: holds.map(([date, holdMs]) => createFreeDraft({ date, holdMs })) },
    });
  }

  it.each([
    ['30 days', '+25.5 s in 30 days'],
    ['All time', '−44.5 s overall'],
  ])('shows the change over %s', async (range, expected) => {
    await openProgress();

    await pressControl(range, 'radio');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the date and value of a touched point', async () => {
    await openProgress();

    await dispatchEvent(() =>
      getControl(/^Line chart/, 'img').props.onResponderGrant({ nativeEvent: { locationX: 0 } }),
    );

    expect(screen.getByText('Sun, 31 Jan')).toBeOnTheScreen();
    expect(screen.getByText('0:20.0')).toBeOnTheScreen();
  });

  it('shows the week of a touched bar', async () => {
    await openProgress();

    await pressControl('Hold time, week of 15 Feb, 0:50');

    expect(screen.getByText('Hold time, week of 15 Feb')).toBeOnTheScreen();
  });

  it('shows a hint for a variant with no holds', async () => {
    await openProgress();

    await pressControl('Side', 'radio');

    expect(screen.getByText('No holds of this plank in this range')).toBeOnTheScreen();
  });

  it('shows both streaks', async () => {
    await openProgress();

    expect(screen.getByLabelText('Current streak, 1 day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak, 2 days')).toBeOnTheScreen();
  });

  it("starts the weeks on the phone's first weekday", async () => {
    const device = await openProgress();
    device.region.settings = { ...device.region.settings, firstWeekday: 7 };

    await dispatchEvent(() => device.appState.emit('foreground'));

    expect(getControl('Hold time, week of 14 Feb, 0:50')).toBeOnTheScreen();
  });
});
