import {
  documentInput,
  signatureInput,
  translationInput,
  versionInput,
} from '@tenant-housing/common/rules/inputs/documents';
import { id, language } from '@tenant-housing/common/rules/inputs/fields';
import { z } from 'zod';
import { pageOf } from '../database/paging.js';
import { PDF_TYPE } from '../exports/pdf/renderPdf.js';
import { download, read, write } from '../http/endpoints.js';
import { listAwaitedSigners, loadOverview } from '../services/documents/overview.js';
import {
  addTranslation,
  archiveDocument,
  createDocument,
  publishVersion,
} from '../services/documents/publishing.js';
import { listDocuments, loadDocument } from '../services/documents/reading.js';
import { loadSignedText, signedCopy } from '../services/documents/signedCopy.js';
import { loadSignature, signaturesWithNames, signDocument } from '../services/documents/signing.js';
import { count, listOf, maybeText, pageQuery, text } from './replies/parts.js';

const signature = z.object({
  id: text,
  documentId: text,
  documentVersion: count,
  language: text,
  userId: text,
  imageKey: maybeText,
  signedAt: text,
});

const signatureReply = signature.extend({ userName: text, issuerName: maybeText });

const documentReply = z.object({
  id: text,
  propertyId: text,
  propertyName: text,
  version: count,
  title: text,
  language: text,
  languages: z.array(text),
  bodyMarkdown: text,
  archivedAt: maybeText,
  status: z.enum(['pending', 'signed']),
  signature: signature.nullable(),
});

const overviewReply = documentReply.omit({ bodyMarkdown: true, status: true, signature: true }).extend({
  texts: z.array(documentReply.pick({ language: true, title: true, bodyMarkdown: true })),
  signedCount: count,
  unsignedCount: count,
});

const readers = ['resident', 'staff'];
const publishing = {
  roles: ['staff'],
  reply: documentReply,
  load: (call, documentId) => loadDocument(call, documentId),
};

export default [
  write('POST /documents', {
    summary: 'Publish a document',
    ...publishing,
    body: documentInput,
    run: createDocument,
  }),
  write('POST /documents/:id/versions', {
    summary: 'Publish a new version, which every resident must sign again',
    ...publishing,
    body: versionInput,
    run: publishVersion,
  }),
  write('POST /documents/:id/translations', {
    summary: 'Add a language to the current version',
    ...publishing,
    body: translationInput,
    run: addTranslation,
  }),
  write('POST /documents/:id/archive', {
    summary: 'Stop asking residents to sign a document',
    ...publishing,
    status: 200,
    run: archiveDocument,
  }),
  read('GET /documents', {
    summary: 'List documents, in the reader’s language where they have it',
    roles: readers,
    query: pageQuery.extend({ propertyId: id.optional(), language: language.optional() }),
    reply: listOf(documentReply),
    load: listDocuments,
  }),
  read('GET /documents/:id', {
    summary: 'A document, in the reader’s language where it has it',
    roles: readers,
    query: z.object({ language: language.optional() }),
    reply: documentReply,
    load: (call, input) => loadDocument(call, input.id, input.language),
  }),
  read('GET /documents/:id/overview', {
    summary: 'The current version in every language, the original first, and how many have signed it',
    roles: ['staff'],
    reply: overviewReply,
    load: loadOverview,
  }),
  read('GET /documents/:id/unsigned', {
    summary: 'List the present and coming residents who have not signed the current version',
    roles: ['staff'],
    query: pageQuery,
    reply: listOf(z.object({ id: text, name: text, roomLabel: text })),
    load: listAwaitedSigners,
  }),
  write('POST /signatures', {
    summary: 'Sign a version of a document',
    roles: ['resident'],
    body: signatureInput,
    reply: signatureReply,
    run: signDocument,
    load: loadSignature,
  }),
  read('GET /signatures/:id', {
    summary: 'A signature with the text that was signed, also of a version that has been replaced',
    roles: readers,
    reply: signatureReply.extend({ title: text, bodyMarkdown: text }),
    load: loadSignedText,
  }),
  download('GET /signatures/:id/copy.pdf', {
    summary: 'The text that was signed, with its signature',
    roles: readers,
    type: PDF_TYPE,
    load: signedCopy,
  }),
  read('GET /signatures', {
    summary: 'List signatures, newest first',
    roles: readers,
    query: pageQuery.extend({ documentId: id.optional() }),
    reply: listOf(signatureReply),
    load: (call, { documentId, ...page }) =>
      pageOf(
        signaturesWithNames(call).$if(Boolean(documentId), (all) => all.where('documentId', '=', documentId)),
        page,
        { signedAt: 'signatures.signedAt', id: 'signatures.id' },
        'desc',
      ),
  }),
];
