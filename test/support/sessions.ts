import { planSession } from '@/lib/actions/plan-session';
import { saveSession } from '@/lib/actions/sessions';
import { createFreeDraft } from '@/test/fixtures/drafts';

/** Plans and saves a session with no timer. Each hold lasts its target, capped at maxHoldMs. */
export async function completeSession(context, request, maxHoldMs = Infinity) {
  const plan = await planSession(context, request);
  const timesMs = plan.sets.map((set) => Math.min(set.targetMs ?? Infinity, maxHoldMs));
  await saveSession(context, {
    ...createFreeDraft(),
    plan,
    measuredTimesMs: timesMs,
    actualTimesMs: timesMs,
  });
}
