// Everything that can be done without a connection. A kind has:
//   request   its payload as an HTTP request; the sender adds the clientId and swaps photos for their keys
//   subject   a path to what it changes: an entry waits for earlier ones on, above or below its own path
//   replaces  a newer entry makes an unsent one with the same subject needless
//   texts     the fields that the outbox shows, and lets its owner edit after a refusal
//   isUrgent  it does not wait for the others
//   obsoleteOn  refusals that mean it is no longer wanted; only for a step that holds no words
import { asksToBeLetIn } from '@tenant-housing/common/rules/cases';

const post = (url, data) => ({ method: 'post', url, data });

const CASE_PATHS = { defect: '/defects', request: '/service-requests' };

export const KINDS = {
  defect: {
    request: (defect) => post('/defects', defect),
    texts: ['text', 'location'],
  },
  request: {
    request: (request) => post('/service-requests', request),
    texts: ['note'],
    isUrgent: asksToBeLetIn,
  },
  enquiry: {
    request: (enquiry) => post('/enquiries', enquiry),
    texts: ['text'],
  },
  caseEvent: {
    request: ({ caseId, caseType, ...event }) =>
      post(`${CASE_PATHS[caseType] ?? '/cases'}/${caseId}/events`, event),
    subject: ({ caseId }) => `cases/${caseId}`,
    texts: ['comment'],
  },
  message: {
    request: (message) => post('/messages', message),
    texts: ['text'],
  },
  signature: {
    request: (signature) => post('/signatures', signature),
  },
  moveOutAnswer: {
    request: ({ stayId, itemId, ...answer }) => ({
      method: 'put',
      url: `/stays/${stayId}/move-out/answers/${itemId}`,
      data: answer,
    }),
    subject: ({ stayId, itemId }) => `move-outs/${stayId}/${itemId}`,
    replaces: true,
    texts: ['comment'],
  },
  moveOutSubmit: {
    request: ({ stayId, ...submission }) => post(`/stays/${stayId}/move-out/submit`, submission),
    obsoleteOn: ['round_closed', 'stay_closed', 'move_out_not_open'],
    subject: ({ stayId }) => `move-outs/${stayId}`,
  },
  arrival: {
    request: ({ stayId }) => post(`/stays/${stayId}/arrived`, {}),
    subject: ({ stayId }) => `arrivals/${stayId}`,
    replaces: true,
    obsoleteOn: ['stay_closed', 'stay_not_begun'],
  },
  moveInNote: {
    request: ({ stayId, ...note }) => post(`/stays/${stayId}/move-in-notes`, note),
    texts: ['comment'],
  },
  moveInCheck: {
    request: ({ stayId }) => post(`/stays/${stayId}/move-in-check`, {}),
    subject: ({ stayId }) => `move-in-checks/${stayId}`,
    replaces: true,
  },
  inspection: {
    request: ({ stayId, ...inspection }) => post(`/stays/${stayId}/move-out/inspections`, inspection),
    texts: ['comment'],
  },
  findingResponse: {
    request: ({ stayId, findingId, ...response }) =>
      post(`/stays/${stayId}/move-out/findings/${findingId}/responses`, response),
    subject: ({ findingId }) => `findings/${findingId}`,
    texts: ['comment'],
  },
  referencePhoto: {
    request: ({ itemId, ...photo }) => ({ method: 'patch', url: `/checklist-items/${itemId}`, data: photo }),
    subject: ({ itemId }) => `checklist-items/${itemId}`,
    replaces: true,
  },
  roomCleaned: {
    request: ({ stayId, ...cleaning }) => ({
      method: 'put',
      url: `/stays/${stayId}/cleaned`,
      data: cleaning,
    }),
    subject: ({ stayId }) => `turnarounds/${stayId}`,
    replaces: true,
  },
  clockStart: {
    request: (start) => post('/time-entries', start),
    subject: () => 'clock',
  },
  clockStop: {
    request: (stop) => post('/time-entries/stop', stop),
    subject: () => 'clock',
  },
};
