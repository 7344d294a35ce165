import { HOUR, later } from '@tenant-housing/common/rules/dates';
import { notify } from './notices.js';

/**
 * For a `queued` write whose words were kept although its step is no longer possible. Its reply says `stepDropped`,
 * and its author gets `notice` (as for `notify`) once, however many entries of one outbox meet the same fate.
 */
export async function dropStep(call, notice) {
  call.stepDropped = true;
  const { text, params = {}, link } = notice;
  const earlier = await call.db
    .selectFrom('notices')
    .select('id')
    .where((eb) => eb.and({ userId: call.user.id, text, params: JSON.stringify(params), link }))
    .where('at', '>', later(call.now, -HOUR))
    .executeTakeFirst();
  if (!earlier) await notify(call, call.user.id, notice);
}
