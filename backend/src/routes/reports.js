import {
  caseEventInput,
  defectInput,
  serviceRequestInput,
} from '@tenant-housing/common/rules/inputs/reports';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { listLockOuts } from '../services/cases/lockOuts.js';
import { addCaseEvent, lookAtCase, withdrawDefect } from '../services/cases/progress.js';
import { listCases, listEvents, listOwnReports, loadCase, loadEvent } from '../services/cases/reading.js';
import { reportDefect, requestService } from '../services/cases/reporting.js';
import { listReportPlaces } from '../views/reportPlaces.js';
import { caseRowReply, defectReply, eventReply, serviceRequestReply } from './replies/cases.js';
import { listOf, maybeText, pageQuery, text } from './replies/parts.js';

/** Defects and service requests have the same four routes. */
const reportRoutes = (path, { type, noun, body, reply, create, present = (record) => record }) => [
  write(`POST ${path}`, {
    summary: `Send a ${noun}`,
    queued: true,
    body,
    reply,
    createsRecord: true,
    run: create,
    load: async (call, id) => present(await loadCase(call, id)),
  }),
  read(`GET ${path}`, {
    summary: `List ${noun}s, newest activity first`,
    query: pageQuery,
    reply: listOf(reply),
    async load(call, page) {
      const { items, next } = await listCases(call, type, page);
      return { items: items.map(present), next };
    },
  }),
  read(`GET ${path}/:id`, {
    summary: `A ${noun} with its timeline`,
    reply: reply.extend({ events: z.array(eventReply) }),
    async load(call, { id }, inTransaction) {
      const record = await lookAtCase(call, { id, type }, inTransaction);
      return { ...present(record), events: await listEvents(call, id) };
    },
  }),
  write(`POST ${path}/:id/events`, {
    summary: `Change a ${noun}’s status, or add a comment or photos`,
    queued: true,
    body: caseEventInput,
    reply: eventReply,
    run: (call, input) => addCaseEvent(call, type, input),
    load: loadEvent,
  }),
];

export default [
  read('GET /reports', {
    summary: 'The defects and service requests that a resident has sent, newest activity first',
    roles: ['resident'],
    query: pageQuery,
    reply: listOf(caseRowReply),
    load: listOwnReports,
  }),
  read('GET /lock-outs', {
    summary: 'For staff the live lock-outs; for a resident their own that are open or have just ended',
    roles: ['resident', 'staff'],
    query: pageQuery,
    reply: listOf(
      caseRowReply.extend({
        createdAt: text,
        assigneeId: maybeText,
        escalatedAt: maybeText,
        reporterPhone: maybeText,
      }),
    ),
    load: listLockOuts,
  }),
  read('GET /report-places', {
    summary: 'The properties and rooms that a report can be about, small enough to keep on a device',
    roles: ['company', 'staff'],
    reply: listOf(z.object({ id: text, name: text, rooms: z.record(text, text) })),
    load: listReportPlaces,
  }),
  ...reportRoutes('/defects', {
    type: 'defect',
    noun: 'defect',
    body: defectInput,
    reply: defectReply,
    create: reportDefect,
  }),
  write('POST /defects/:id/withdraw', {
    summary: 'Withdraw a defect that you reported',
    queued: true,
    status: 200,
    body: caseEventInput.pick({ comment: true }),
    reply: defectReply,
    run: withdrawDefect,
    load: (call, id) => loadCase(call, id),
  }),
  ...reportRoutes('/service-requests', {
    type: 'request',
    noun: 'service request',
    body: serviceRequestInput,
    reply: serviceRequestReply,
    create: requestService,
    present: (record) => ({ ...record, type: record.serviceType, note: record.text }),
  }),
];
