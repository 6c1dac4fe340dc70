import {
  correctSetTime,
  getDraftStatus,
  isNoteValid,
  listHolds,
  toSession,
} from '@/lib/domain/session-draft';
import { createFreeDraft, createProgramDraft } from '@/test/fixtures/drafts';

describe('status', () => {
  it('is completed when every hold reached its target', () => {
    expect(getDraftStatus(createProgramDraft())).toBe('completed');
  });

  it('is partial with a total of 52 s for holds of 20, 20 and 12 s', () => {
    const draft = createProgramDraft({ holdTimesMs: [20_000, 20_000, 12_000] });

    expect(toSession(draft)).toMatchObject({ status: 'partial', totalHoldMs: 52_000 });
  });

  it('is partial when a set was not reached', () => {
    expect(getDraftStatus(createProgramDraft({ holdTimesMs: [20_000, 20_000] }))).toBe('partial');
  });

  it.each([
    [4900, 'partial'],
    [5000, 'completed'],
  ])('of a %i ms free hold is %s', (holdMs, expected) => {
    expect(getDraftStatus(createFreeDraft({ holdMs }))).toBe(expected);
  });
});

it('lists no hold for an unreached set', () => {
  expect(listHolds(createProgramDraft({ holdTimesMs: [20_000] }))).toHaveLength(1);
});

describe('correction', () => {
  it('changes the status and the total', () => {
    const draft = correctSetTime(createProgramDraft(), 1, 19_900);

    expect(toSession(draft)).toMatchObject({ status: 'partial', totalHoldMs: 59_900 });
  });

  it('can return to the measured time', () => {
    const draft = correctSetTime(correctSetTime(createProgramDraft(), 1, 0), 1, 20_000);

    expect(getDraftStatus(draft)).toBe('completed');
  });

  it('rejects a time above the measured one', () => {
    expect(() => correctSetTime(createProgramDraft(), 0, 20_100)).toThrow(
      'actualMs 20100 is out of range 0..20000',
    );
  });
});

describe('note', () => {
  it.each([
    [200, true],
    [201, false],
  ])('of %i code points has validity %s', (length, expected) => {
    expect(isNoteValid(` ${'💪'.repeat(length)} `)).toBe(expected);
  });

  it('is stored as null when it is only spaces', () => {
    expect(toSession({ ...createFreeDraft(), note: '  ' }).note).toBeNull();
  });
});
