import { date, id, language } from '@tenant-housing/common/rules/inputs/fields';
import {
  clockStartInput,
  clockStopInput,
  timeCorrectionInput,
} from '@tenant-housing/common/rules/inputs/timeEntries';
import { z } from 'zod';
import { CSV_TYPE } from '../exports/csv.js';
import { download, read, write } from '../http/endpoints.js';
import { correctEntry, startClock, stopClock } from '../services/timeEntries/clocking.js';
import { exportEntries, listEntries, loadEntry, totalTime } from '../services/timeEntries/reading.js';
import { count, listOf, maybeText, pageQuery, stored, text } from './replies/parts.js';

const roles = ['staff'];

const period = z.object({ propertyId: text, startedAt: text, endedAt: maybeText });

const entryReply = period.extend({
  id: text,
  clientId: maybeText,
  staffId: text,
  staffName: text,
  propertyName: text,
  original: stored(period.nullable()),
  correctedAt: maybeText,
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
  write('PATCH /time-entries/:id', {
    summary: 'Correct one’s own entry; the original is kept',
    roles,
    body: timeCorrectionInput,
    reply: entryReply,
    run: correctEntry,
    load: loadEntry,
  }),
  read('GET /time-entries', {
    summary: 'List time entries, latest start first',
    roles,
    query: pageQuery.extend(entryFilters.shape),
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
  download('GET /time-entries.csv', {
    summary: 'Export the time entries that the same filters list',
    roles,
    type: CSV_TYPE,
    query: entryFilters.extend({ language: language.optional() }),
    load: exportEntries,
  }),
];
