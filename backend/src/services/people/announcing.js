import { publish } from '../../events/hints.js';

/** Tells those whom `visiblePeople` lets see the person. */
export const announcePerson = (call, { id, companyId }, about) =>
  publish(call, 'status:changed', { staff: true, companyId, userId: id }, { kind: 'person', id, about });

/** For a change to whether the person is invited or has signed in. For a contact, that also changes who decides. */
export const announceInvite = (call, person) =>
  announcePerson(call, person, person.role === 'company' ? undefined : 'invite');
