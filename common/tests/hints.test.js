import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNeededOffline, outdates } from '../rules/hints.js';

const staff = { id: 'sanne', role: 'staff' };
const resident = { id: 'ewa', role: 'resident' };
const listOf = (...items) => ({ pages: [{ items }] });
const defect = { kind: 'defect', id: 'case-1', status: 'seen', assigneeId: 'jens', pressing: false };

test('a path or a kind of hint that the table lacks counts as outdated', () => {
  assert.ok(!outdates({ kind: 'clock' }, { path: '/inbox' }, staff));
  assert.ok(outdates({ kind: 'parcel' }, { path: '/inbox' }, staff));
  assert.ok(outdates({ kind: 'clock' }, { path: '/parcels' }, staff));
});

test('jobs are outdated by a case that joins or leaves them, also from inside a fold', () => {
  const outdatesJobs = (hint, ...jobs) => outdates(hint, { path: '/today', data: listOf(...jobs) }, staff);
  assert.ok(!outdatesJobs(defect, { id: 'case-2', type: 'defect' }));
  assert.ok(outdatesJobs(defect, { id: 'case-1', type: 'defect' }));
  const fold = { id: 'case-2', type: 'defect', alike: 5, group: 'mine' };
  assert.ok(!outdatesJobs(defect, fold));
  assert.ok(outdatesJobs({ ...defect, formerAssigneeId: staff.id }, fold));
  assert.ok(
    outdatesJobs({ ...defect, kind: 'door_code' }, { ...fold, type: 'door_code', group: 'doorCodes' }),
  );
  assert.ok(outdatesJobs({ ...defect, assigneeId: staff.id }));
  assert.ok(outdatesJobs({ ...defect, assigneeId: null, pressing: true }));
  assert.ok(outdatesJobs({ ...defect, assigneeId: null, kind: 'door_code' }));
});

test('decisions are outdated by a case that comes to wait for one, or is listed', () => {
  const decisions = (...rows) => ({ path: '/inbox', params: { needsDecision: true }, data: listOf(...rows) });
  const moveOut = (status) => ({ kind: 'move_out', id: 'case-1', status });
  assert.ok(outdates(moveOut('submitted'), decisions(), staff));
  assert.ok(!outdates(moveOut('approved'), decisions(), staff));
  assert.ok(outdates(moveOut('approved'), decisions({ id: 'case-1' }), staff));
});

test('Home and a resident’s move-out are kept current out of sight', () => {
  const stay = { kind: 'stay', id: 'stay-1' };
  assert.ok(isNeededOffline(stay, { path: '/home' }, resident));
  assert.ok(isNeededOffline(stay, { path: '/stays/stay-1/move-out' }, resident));
  assert.ok(!isNeededOffline(stay, { path: '/reports' }, resident));
});
