import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dateIn, endOfDay, later, startOfDay } from '../rules/dates.js';
import { createFormats } from '../text/formats.js';
import { daysRemaining, stayStatus } from '../rules/stays.js';

test('a day begins at its zone’s midnight, also when the clocks change', () => {
  assert.equal(startOfDay('Europe/Copenhagen', '2027-03-28'), '2027-03-27T23:00:00.000Z');
  assert.equal(endOfDay('Europe/Copenhagen', '2027-03-28'), '2027-03-28T22:00:00.000Z');
  assert.equal(startOfDay('Asia/Kathmandu', '2027-01-01'), '2026-12-31T18:15:00.000Z');
  // Here daylight saving skips 00:00.
  assert.equal(startOfDay('America/Santiago', '2022-09-11'), '2022-09-11T04:00:00.000Z');
});

test('in any zone, the instant before a day’s start belongs to the day before', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const property = fc.property(zones, fc.nat(3650), (zone, offset) => {
    const date = addDays('2025-01-01', offset);
    const start = startOfDay(zone, date);
    assert.deepEqual([dateIn(zone, later(start, -1)), dateIn(zone, start)], [addDays(date, -1), date]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a stay’s status and days left follow from its dates', () => {
  const stay = { start: '2027-01-10', end: '2027-01-20' };
  const on = (today, changes) => [stayStatus({ ...stay, ...changes }, today), daysRemaining(stay, today)];
  assert.deepEqual(on('2027-01-09'), ['upcoming', 11]);
  assert.deepEqual(on('2027-01-10'), ['active', 10]);
  assert.deepEqual(on('2027-01-15', { moveOutStatus: 'draft' }), ['moving_out', 5]);
  assert.deepEqual(on('2027-01-20'), ['active', 0]);
  assert.deepEqual(on('2027-01-21'), ['moving_out', 0]);
  assert.deepEqual(on('2027-01-15', { closedAt: '2027-01-14T10:00:00.000Z' }), ['closed', 5]);
});

test('a date in another year than the operator’s present one shows its year', () => {
  const format = createFormats('en', 'Europe/Copenhagen', () => new Date('2029-12-31T23:30:00Z'));
  assert.equal(format.period('2029-12-20', '2030-01-05'), '20 Dec 2029 – 5 Jan');
  assert.equal(format.day('2031-01-05'), '5 Jan 2031');
  assert.equal(format.dayAndTime('2029-12-31T22:30:00Z'), '31 Dec 2029, 23:30');
  assert.equal(format.day('2029-12-31T23:10:00Z'), '1 Jan');
});
