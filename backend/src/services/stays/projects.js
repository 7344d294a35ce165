// The project that a booking is for. Contacts and staff see it; the resident does not.
import { inTurns } from '../../database/inTurns.js';
import { pageOf } from '../../database/paging.js';
import { updateRow } from '../../database/rows.js';
import { holdsWords } from '../../database/search.js';
import { Refusal } from '../../errors.js';
import { visibleStays } from '../../policies/stays.js';
import { ofCompany } from '../../records/companies.js';
import { mayChange, recordStayChange } from '../../records/stays.js';
import { lockBookings } from './bookings.js';
import { typedProjectColumns } from './remarks.js';

/** Closed stays take a project too, since their nights are counted by it. */
export async function setProject(call, { stayIds, project }) {
  const bookings = new Set((await lockBookings(call, stayIds)).map(({ booking }) => booking));
  await inTurns([...bookings], async (booking) => {
    // A masked project that comes back in an edit or a list is no change.
    const changing = booking.filter(
      (stay) => stay.project !== (project || null) && !(project && stay.staffProject === project),
    );
    if (changing.length === 0) return;
    const columns = await typedProjectColumns(
      call,
      project,
      booking.map(({ roomId }) => roomId),
    );
    for (const stay of changing) {
      if (!mayChange(call.user, stay)) throw new Refusal('forbidden');
      await updateRow(call.db, 'stays', stay.id, columns);
      await recordStayChange(call, stay, 'project');
    }
  });
}

/** The projects that stays have named, each once however it was capitalised. */
export function listProjects({ db, user }, { companyId, q, ...page }) {
  const projects = db
    .selectFrom('stays')
    .select(['projectKey', ({ fn }) => fn.min('project').as('name')])
    .where(visibleStays(user))
    .where('projectKey', 'is not', null)
    .$if(Boolean(companyId), (all) => all.where(ofCompany('companyId', companyId)))
    .where(holdsWords(q, ['projectKey']))
    .groupBy('projectKey');
  return pageOf(projects, page, { projectKey: 'stays.projectKey' });
}
