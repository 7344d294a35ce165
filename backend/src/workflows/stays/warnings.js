// What a change would do that its author may not intend. With `askFirst`, such a change is refused and described.
import { isDoorCodeWindowOpen, overlaps } from '@tenant-housing/common/rules/stays';
import { placeName } from '@tenant-housing/common/text/names';
import { Refusal } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { staysWithNames, stayVisibility } from '../../records/stays.js';
import { changesOf } from './plans.js';

function warningsOfChange({ today }, { before, after }, otherStays) {
  const about = (code, stay) => ({
    code,
    name: after.userName,
    room: placeName(stay),
    start: stay.start,
    end: stay.end,
  });
  const hadCode = Boolean(before) && isDoorCodeWindowOpen(before, today);
  const hasCode = isDoorCodeWindowOpen(after, today);
  const isNewlyShared = (other) =>
    !after.closedAt && overlaps(other, after) && !(before && overlaps(other, before));
  return [
    after.start < today && after.start !== before?.start && about('starts_in_past', after),
    hadCode !== hasCode && about(hasCode ? 'code_starts' : 'code_ends', after),
    ...otherStays.filter(isNewlyShared).map((other) => about('two_rooms', other)),
  ].filter(Boolean);
}

/** For a stay that is known to give nobody a second room. */
export const warningsOfNewStay = (call, stay) => warningsOfChange(call, { after: stay }, []);

/** Sets `warnings` on each of the plans, which are not stored yet. */
export async function markWarnings(call, plans) {
  const ofResidents = (plan) => changesOf(plan).filter(({ after }) => after.userId);
  const changed = plans.flatMap(ofResidents).map(({ after }) => after);
  const stored = await staysWithNames(call.db)
    .select(stayVisibility(call.user))
    .where('stays.userId', 'in', [...new Set(changed.map(({ userId }) => userId))])
    .where('closedAt', 'is', null)
    .execute();
  const latest = new Map(
    [...stored.filter(({ isVisible }) => isVisible), ...changed].map((stay) => [stay.id, stay]),
  );
  const byPerson = groupBy(latest.values(), ({ userId }) => userId);

  for (const plan of plans) {
    plan.warnings = ofResidents(plan).flatMap((change) => {
      const own = [change.after.previousStayId, ...plan.after.map(({ id }) => id)];
      const others = byPerson
        .get(change.after.userId)
        .filter(({ id, closedAt }) => !closedAt && !own.includes(id));
      return warningsOfChange(call, change, others);
    });
  }
}

/** Wraps a route's `run`. What it warns of is collected in `call.warnings`, and the refusal rolls it all back. */
export const askingFirst =
  (run) =>
  async (call, { askFirst, ...input }) => {
    const warnings = askFirst ? [] : undefined;
    const id = await run({ ...call, warnings }, input);
    if (warnings?.length) throw new Refusal('needs_confirmation', { warnings });
    return id;
  };
