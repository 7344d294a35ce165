import { date, id } from '@tenant-housing/common/rules/inputs/fields';
import {
  clockStartInput,
  clockStopInput,
  missedShiftInput,
  timeCorrectionInput,
} from '@tenant-housing/common/rules/inputs/timeEntries';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { tableDownloads } from '../http/tableDownloads.js';
import { startClock, stopClock } from '../services/timeEntries/clocking.js';
import { addMissedShift, correctEntry } from '../services/timeEntries/correcting.js';
import { entriesTable, listEntries, loadEntry, totalTime } from '../services/timeEntries/reading.js';
import { count, flag, listOf, maybeText, pageQuery, queryFlag, text } from './replies/parts.js';

const roles = ['staff'];

const period = z.object({ propertyId: text, propertyName: text, startedAt: text, endedAt: maybeText });

const entryReply = period.extend({
  id: text,
  clientId: maybeText,
  staffId: text,
  staffName: text,
  staffDeactivatedAt: maybeText,
  original: period.nullable(),
  correctedAt: maybeText,
  correctedBy: maybeText,
  correctorName: maybeText,
  voided: flag,
});

const entryFilters = z.object({ staffId: id, propertyId: id, from: date, to: date }).partial();

export default [
  write('POST /time-entries', {
    summary: 'Start the clock on a property, which ends the running entry',
    roles,
    body: clockStartInput,
    reply: entryReply,
    run: startClock,
    load: loadEntry,
  }),
  write('POST /time-entries/stop', {
    summary: 'Stop the clock',
    roles,
    status: 200,
    body: clockStopInput,
    run: stopClock,
  }),
  write('POST /time-entries/missed', {
    summary: 'Add a shift that was not clocked, for oneself or a deactivated colleague',
    roles,
    body: missedShiftInput,
    reply: entryReply,
    run: addMissedShift,
    load: loadEntry,
  }),
  write('PATCH /time-entries/:id', {
    summary: 'Correct or void one’s own entry or a deactivated colleague’s; the original is kept',
    roles,
    body: timeCorrectionInput,
    reply: entryReply,
    run: correctEntry,
    load: loadEntry,
  }),
  read('GET /time-entries', {
    summary: 'List time entries, latest start first',
    roles,
    query: pageQuery.extend({ ...entryFilters.shape, withVoided: queryFlag }),
    reply: listOf(entryReply),
    load: listEntries,
  }),
  read('GET /time-entries/total', {
    summary: 'Add up the finished entries that the same filters list',
    roles,
    query: entryFilters,
    reply: z.object({ minutes: count }),
    load: totalTime,
  }),
  ...tableDownloads('GET /time-entries', {
    summary: 'Export the time entries that the same filters list',
    roles,
    query: entryFilters,
    fileName: () => 'time-entries',
    table: entriesTable,
  }),
];
