// A case is anything that someone must attend to: it has a status, a timeline and a place in an inbox.

export const CASE_TYPES = ['defect', 'request', 'move_out', 'extension', 'door_code'];
export const SERVICE_TYPES = ['cleaning', 'repair', 'keys'];

/** For the types that staff move by hand: each status, and where it may go next. */
export const STATUS_MOVES = {
  defect: {
    new: ['seen', 'in_progress', 'resolved'],
    seen: ['in_progress', 'resolved'],
    in_progress: ['resolved'],
    resolved: ['in_progress'],
  },
  request: {
    new: ['scheduled', 'done', 'cancelled'],
    scheduled: ['done', 'cancelled'],
    done: [],
    cancelled: [],
  },
};

const CLOSED_STATUSES = ['resolved', 'done', 'cancelled', 'approved', 'accepted', 'declined', 'withdrawn'];

export const isOpenStatus = (status) => !CLOSED_STATUSES.includes(status);

export const awaitsDecision = (type, status) =>
  (type === 'move_out' && status === 'submitted') || (type === 'extension' && status === 'new');
