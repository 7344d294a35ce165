import {
  caseEventInput,
  defectInput,
  serviceRequestInput,
} from '@tenant-housing/common/rules/inputs/reports';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { addCaseEvent, lookAtCase } from '../services/cases/progress.js';
import { listCases, listEvents, listOwnReports, loadCase, loadEvent } from '../services/cases/reading.js';
import { reportDefect, requestService } from '../services/cases/reporting.js';
import { caseRowReply, defectReply, eventReply, serviceRequestReply } from './replies/cases.js';
import { listOf, pageQuery } from './replies/parts.js';

/** Defects and service requests have the same four routes. */
const reportRoutes = (path, { type, noun, body, reply, create, present = (record) => record }) => [
  write(`POST ${path}`, {
    summary: `Send a ${noun}`,
    body,
    reply,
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
  ...reportRoutes('/defects', {
    type: 'defect',
    noun: 'defect',
    body: defectInput,
    reply: defectReply,
    create: reportDefect,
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
