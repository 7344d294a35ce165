import { downloadFile } from './server/downloads';
import { useWaiting } from './outbox/useOutbox';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

/** The list holds each document's text, so once it has loaded all of them can be read offline. */
export const useDocuments = (filters) => usePagedList('/documents', filters);

/** The resident's documents. One whose signature is still in the outbox has that entry as `waiting`. */
export function useOwnDocuments() {
  const query = useDocuments();
  const entries = useWaiting('signature', query);
  const items = query.items.map((document) => {
    const isOn = ({ payload }) =>
      payload.documentId === document.id && payload.documentVersion === document.version;
    return { ...document, waiting: document.signature ? undefined : entries.find(isOn) };
  });
  return { ...query, items };
}

export const isSigned = ({ signature, waiting }) => Boolean(signature || waiting);

export const useDocumentOverview = (id) => useResource(`/documents/${id}/overview`);
export const useSignatures = (documentId) => usePagedList('/signatures', { documentId });
export const useSignedText = (signatureId) => useResource(`/signatures/${signatureId}`);
export const useAwaitedSigners = (id) => usePagedList(`/documents/${id}/unsigned`);

export const useCreateDocument = () => useWrite((data) => ({ url: '/documents', data }));
export const usePublishVersion = (id) => useWrite((data) => ({ url: `/documents/${id}/versions`, data }));
export const useAddTranslation = (id) => useWrite((data) => ({ url: `/documents/${id}/translations`, data }));
export const useArchiveDocument = (id) => useWrite(() => ({ url: `/documents/${id}/archive` }));

export const downloadSignedCopy = (signatureId, name) =>
  downloadFile(`/signatures/${signatureId}/copy.pdf`, { name: `${name}.pdf` });
