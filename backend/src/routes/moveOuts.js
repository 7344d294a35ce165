import {
  answerInput,
  approvalInput,
  inspectionInput,
  itemDefectInput,
  moveInNoteInput,
  returnInput,
  submissionInput,
} from '@tenant-housing/common/rules/inputs/moveOuts';
import { read, write } from '../http/endpoints.js';
import { loadCase } from '../services/cases/reading.js';
import { answerItem, startMoveOut, submitMoveOut } from '../services/moveOuts/answering.js';
import { approveMoveOut, returnMoveOut } from '../workflows/moveOuts/decideRound.js';
import { loadEntry, loadEvidence } from '../services/moveOuts/evidence.js';
import {
  addInspection,
  addMoveInNote,
  finishMoveInCheck,
  turnItemIntoDefect,
} from '../services/moveOuts/findings.js';
import { defectReply } from './replies/cases.js';
import { answerReply, inspectionReply, moveInNoteReply, moveOutReply } from './replies/moveOuts.js';

/** A step that changes the move-out's status, and answers with all of it. */
const step = (name, options) =>
  write(`POST /stays/:id/move-out/${name}`, {
    ...options,
    status: 200,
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
  write('PUT /stays/:id/move-out/answers/:itemId', {
    summary: 'Answer an item. For a round that has ended, the answer is kept as a late note',
    roles: ['resident', 'staff'],
    body: answerInput,
    reply: answerReply,
    run: answerItem,
    load: (call, id) => loadEntry(call, 'moveOutAnswers', id),
  }),
  step('submit', {
    summary: 'Submit the current round for review',
    roles: ['resident', 'staff'],
    body: submissionInput,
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
  write('POST /stays/:id/move-in-notes', {
    summary: 'Note what already differs from a reference photo at move-in',
    roles: ['resident'],
    body: moveInNoteInput,
    reply: moveInNoteReply,
    run: addMoveInNote,
    load: (call, id) => loadEntry(call, 'moveInNotes', id),
  }),
  write('POST /stays/:id/move-in-check', {
    summary: 'Say that the move-in check is done, which takes it off Home',
    roles: ['resident'],
    status: 200,
    run: finishMoveInCheck,
  }),
  write('POST /stays/:id/move-out/inspections', {
    summary: 'Add an inspection, also after approval',
    roles: ['staff'],
    body: inspectionInput,
    reply: inspectionReply,
    run: addInspection,
    load: (call, id) => loadEntry(call, 'inspections', id),
  }),
  write('POST /stays/:id/move-out/defects', {
    summary: 'Turn a damaged or missing item into a defect that keeps its photos',
    roles: ['staff'],
    body: itemDefectInput,
    reply: defectReply,
    run: turnItemIntoDefect,
    load: (call, id) => loadCase(call, id),
  }),
];
