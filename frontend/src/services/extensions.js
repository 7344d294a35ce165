import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useExtension = (id) => useResource(`/extensions/${id}`);

export const useAskToExtend = (stayId) => useWrite((data) => ({ url: `/stays/${stayId}/extensions`, data }));

/** `answer` is `accept`, `decline` or `withdraw`. */
export const useAnswerExtension = (id) =>
  useWrite(({ answer, ...data }) => ({ url: `/extensions/${id}/${answer}`, data }));
