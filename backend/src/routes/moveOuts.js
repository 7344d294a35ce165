import {
  answerInput,
  approvalInput,
  approvalsInput,
  findingResponseInput,
  findingWithdrawalInput,
  inspectionInput,
  itemDefectInput,
  moveInNoteInput,
  returnInput,
  submissionInput,
} from '@tenant-housing/common/rules/inputs/moveOuts';
import { inboxFilters } from '@tenant-housing/common/rules/inputs/reports';
import { PDF_TYPE } from '../exports/pdf/renderPdf.js';
import { download, read, write } from '../http/endpoints.js';
import { loadCase } from '../services/cases/reading.js';
import { answerItem, cancelEarlyStart, startMoveOut, submitMoveOut } from '../services/moveOuts/answering.js';
import { approveMoveOut, returnMoveOut } from '../workflows/moveOuts/decideRound.js';
import { loadEntry, loadEvidence } from '../services/moveOuts/evidence.js';
import { evidencePdf } from '../services/moveOuts/evidencePdf.js';
import { addInspection, respondToFinding, withdrawFinding } from '../services/moveOuts/findings.js';
import { turnItemIntoDefect } from '../services/moveOuts/itemDefects.js';
import { addMoveInNote, finishMoveInCheck } from '../services/moveOuts/moveIn.js';
import { listApprovable } from '../views/inbox/approvable.js';
import { approveSeveral, loadApprovals } from '../workflows/moveOuts/approveSeveral.js';
import { defectReply } from './replies/cases.js';
import {
  answerReply,
  approvableReply,
  approvalsReply,
  moveInNoteReply,
  moveOutReply,
} from './replies/moveOuts.js';
import { listOf } from './replies/parts.js';

/** A step that changes the move-out, and answers with all of it. */
const step = (name, options) =>
  write(`POST /stays/:id/move-out/${name}`, {
    status: 200,
    ...options,
    reply: moveOutReply,
    load: loadEvidence,
  });

export default [
  read('GET /stays/:id/move-out', {
    summary: 'A stay’s move-out with all its evidence, also before it is started',
    reply: moveOutReply,
    load: (call, { id }) => loadEvidence(call, id),
  }),
  step('start', {
    summary: 'Start a move-out, so that the resident can fill it in early',
    roles: ['staff'],
    run: startMoveOut,
  }),
  step('cancel', {
    summary: 'Take back an early start',
    roles: ['staff'],
    run: cancelEarlyStart,
  }),
  write('PUT /stays/:id/move-out/answers/:itemId', {
    summary: 'Answer an item. After its round or stay has ended, the answer is kept as a late note',
    roles: ['resident', 'staff'],
    body: answerInput,
    reply: answerReply,
    queued: true,
    run: answerItem,
    load: (call, id) => loadEntry(call, 'moveOutAnswers', id),
  }),
  step('submit', {
    summary: 'Submit the current round for review',
    roles: ['resident', 'staff'],
    body: submissionInput,
    queued: true,
    run: submitMoveOut,
  }),
  step('return', {
    summary: 'Return a round with a note and flagged items, which opens the next round',
    roles: ['company', 'staff'],
    body: returnInput,
    run: returnMoveOut,
  }),
  step('approve', {
    summary: 'Approve a round, which closes the stay',
    roles: ['company', 'staff'],
    body: approvalInput,
    run: approveMoveOut,
  }),
  read('GET /move-out-approvals', {
    summary: 'Up to 50 clean move-outs whose residents have left, with their photos and comments',
    roles: ['company', 'staff'],
    query: inboxFilters.pick({ propertyId: true }),
    reply: listOf(approvableReply),
    load: listApprovable,
  }),
  write('POST /move-out-approvals', {
    summary: 'Approve several clean move-outs whose residents have left, and say what became of each',
    roles: ['company', 'staff'],
    status: 200,
    body: approvalsInput,
    reply: approvalsReply,
    run: approveSeveral,
    load: loadApprovals,
  }),
  write('POST /stays/:id/move-in-notes', {
    summary: 'Note what already differs from a reference photo at move-in',
    roles: ['resident'],
    body: moveInNoteInput,
    reply: moveInNoteReply,
    queued: true,
    run: addMoveInNote,
    load: (call, id) => loadEntry(call, 'moveInNotes', id),
  }),
  write('POST /stays/:id/move-in-check', {
    summary: 'Say that the move-in check is done, which takes it off Home',
    roles: ['resident'],
    status: 200,
    queued: true,
    run: finishMoveInCheck,
  }),
  step('inspections', {
    summary: 'Add an inspection with the damage that it found, also after approval',
    roles: ['staff'],
    status: 201,
    body: inspectionInput,
    queued: true,
    run: addInspection,
  }),
  step('findings/:findingId/responses', {
    summary: 'Agree or disagree with a finding',
    roles: ['resident', 'company'],
    status: 201,
    body: findingResponseInput,
    queued: true,
    run: respondToFinding,
  }),
  step('findings/:findingId/withdraw', {
    summary: 'Withdraw a finding, with a reason',
    roles: ['staff'],
    body: findingWithdrawalInput,
    run: withdrawFinding,
  }),
  write('POST /stays/:id/move-out/defects', {
    summary: 'Turn a damaged or missing item into a defect that keeps its photos',
    roles: ['staff'],
    body: itemDefectInput,
    reply: defectReply,
    run: turnItemIntoDefect,
    load: (call, id) => loadCase(call, id),
  }),
  download('GET /stays/:id/move-out/report.pdf', {
    summary: "The evidence of a move-out, in the reader's language",
    type: PDF_TYPE,
    load: evidencePdf,
  }),
];
