// What contacts and staff write on a stay: its note and its project. The resident sees neither.
import { fold } from '@tenant-housing/common/text/fold';
import { maskAt } from '../../policies/masking/maskCodes.js';

// A note's author and room go along with it, since they decide which codes are masked in it.
const COLUMNS = ['note', 'noteBy', 'noteRoomId', 'project', 'projectKey', 'staffProject'];

export const remarksOf = (stay) => Object.fromEntries(COLUMNS.map((column) => [column, stay[column]]));

/** Remarks follow a booking into another room, but not to another company. */
export const remarksCarried = (stay, room) =>
  stay.companyId === room.contractCompanyId ? remarksOf(stay) : {};

export const projectColumns = (project) => ({
  project: project || null,
  projectKey: project ? fold(project) : null,
});

/**
 * The columns of a project that the caller typed for a booking in these rooms. Lists search, sort and add up by
 * `project`, so it holds no code. `staffProject` is the text as staff typed it.
 */
export async function typedProjectColumns(call, project, roomIds) {
  if (!project || call.user?.role !== 'staff') return { ...projectColumns(project), staffProject: null };
  return { ...projectColumns(await maskAt(call, project, 'rooms', roomIds)), staffProject: project };
}

export const withProjectAsTyped = ({ role }, stay) =>
  role === 'staff' && stay.staffProject ? { ...stay, project: stay.staffProject } : stay;
