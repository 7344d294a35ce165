// Every kind of case, by its `type`. A new kind is a row here, a service that creates it, and its texts under
// `updates.types`, `updates.arrived`, `inbox.types` and `inbox.mail`. If its screen needs a part of its own, that
// goes in the app's `features/cases/kindParts.jsx`. A row has:
//   icon       for its rows and filters
//   listedIn   `inbox`; `reports`, a resident's and a room's own lists; `today`, for all staff until it is assigned
//   steps      each leads `from` some statuses `to` another, and is taken `by` staff unless it says otherwise. A `reason`
//              tells apart two that end alike. One with `on` is taken when staff open or answer the case
//   decidedIn  the status in which it waits for its company's decision, or for staff's where no contact can decide
//   news       the statuses that are worth a mail: a `report` to staff, or a `result` to the reporter
//   openedAs   how its timeline words the first event, under `inbox.events`
//   isWritten  its own text is its title
//   isRoomJob  its room is its title, and it is due by that room's next arrival
//   ownLink    where its resident follows it, if not on the case's screen
export const CASE_KINDS = {
  defect: {
    icon: 'wrench-outline',
    listedIn: ['inbox', 'reports'],
    steps: {
      see: { from: ['new'], to: 'seen', on: 'opening' },
      start: { from: ['new', 'seen'], to: 'in_progress' },
      resolve: { from: ['new', 'seen', 'in_progress'], to: 'resolved' },
      reopen: { from: ['resolved'], to: 'in_progress', needsComment: true },
      duplicate: { from: ['new', 'seen', 'in_progress'], to: 'resolved', reason: 'duplicate' },
      withdraw: {
        from: ['new', 'seen', 'in_progress'],
        to: 'resolved',
        reason: 'withdrawn',
        by: ['reporter'],
      },
      dispute: { from: ['resolved'], to: 'new', reason: 'not_fixed', by: ['reporter'] },
    },
    news: { new: 'report', seen: 'report' },
    openedAs: 'reported',
    isWritten: true,
  },
  request: {
    icon: 'broom',
    listedIn: ['inbox', 'reports'],
    steps: {
      schedule: { from: ['new'], to: 'scheduled' },
      cancel: { from: ['new', 'scheduled'], to: 'cancelled', by: ['staff', 'reporter'] },
      finish: { from: ['new', 'scheduled'], to: 'done' },
      duplicate: { from: ['new', 'scheduled'], to: 'cancelled', reason: 'duplicate' },
      gotIn: { from: ['new', 'scheduled'], to: 'cancelled', reason: 'got_in', by: ['lockedOut'] },
    },
    openedAs: 'requested',
    isWritten: true,
  },
  move_out: {
    icon: 'logout',
    listedIn: ['inbox'],
    steps: {},
    decidedIn: 'submitted',
    news: { returned: 'result', approved: 'result' },
    ownLink: ({ stayId }) => `/stays/${stayId}/move-out`,
  },
  extension: {
    icon: 'calendar-plus',
    listedIn: ['inbox'],
    steps: {},
    decidedIn: 'new',
    openedAs: 'requested',
  },
  enquiry: {
    icon: 'chat-question-outline',
    listedIn: ['inbox'],
    steps: {
      answer: { from: ['new'], to: 'answered', on: 'answering' },
      close: { from: ['new', 'answered'], to: 'resolved' },
      reopen: { from: ['resolved'], to: 'new', by: ['staff', 'reporter'], needsComment: true },
      withdraw: { from: ['new', 'answered'], to: 'resolved', reason: 'withdrawn', by: ['reporter'] },
    },
    news: { new: 'report', answered: 'result', resolved: 'result' },
    openedAs: 'asked',
    isWritten: true,
  },
  door_code: {
    icon: 'key-outline',
    listedIn: ['today'],
    steps: {},
    isRoomJob: true,
  },
};
