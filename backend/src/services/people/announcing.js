import { publish } from '../../events/hints.js';

/** Tells those whom `visiblePeople` lets see the person. */
export const announcePerson = (call, { id, companyId }) =>
  publish(call, 'status:changed', { staff: true, companyId, userId: id }, { kind: 'person', id });
