// Persists the query cache on the device, within a budget that leaves room for the outbox.
import { hashKey } from '@tanstack/react-query';
import { MINUTE } from '@tenant-housing/common/rules/dates';
import { isRefusal } from '../../utils/AppError';
import { toJsonWithoutSecrets } from '../../utils/withoutSecrets';
import { privateStorage } from '../session/privateStorage';
import { askedAt, queryClient } from './queryClient';
import { onSessionEnd } from '../session/session';

const PREFIX = 'query:';
const MAX_CHARACTERS = { one: 400_000, all: 1_500_000 };
const MAX_PAGES = 3;

// By query hash, least recently saved first.
const saved = new Map();

function forget(hash) {
  saved.delete(hash);
  return privateStorage.remove(PREFIX + hash);
}

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, MAX_PAGES),
  pageParams: pageParams.slice(0, MAX_PAGES),
});

async function save({ queryKey, queryHash: hash, state }) {
  const { data } = state;
  const updatedAt = askedAt(state);
  const last = saved.get(hash);
  if (last?.data === data && Math.abs(updatedAt - last.updatedAt) < MINUTE) return;

  const json = toJsonWithoutSecrets({ queryKey, data: data?.pageParams ? firstPages(data) : data });
  if (json.length > MAX_CHARACTERS.one) return forget(hash);
  saved.delete(hash);
  saved.set(hash, { size: json.length, data, updatedAt });

  let excess = [...saved.values()].reduce((sum, { size }) => sum + size, 0) - MAX_CHARACTERS.all;
  const writes = [];
  for (const [oldest, { size }] of saved) {
    if (excess <= 0) break;
    excess -= size;
    writes.push(forget(oldest));
  }
  await Promise.all([...writes, privateStorage.set(PREFIX + hash, { hash, updatedAt, json })]);
}

queryClient.getQueryCache().subscribe(({ query, action }) => {
  if (query.meta?.persist === false) return;
  // All of this can be fetched again, so a full disk is no reason to trouble the user.
  if (action?.type === 'success') save(query).catch(() => {});
  if (action?.type === 'error' && isRefusal(action.error)) forget(query.queryHash).catch(() => {});
});

function restore({ hash, updatedAt, json }) {
  const { queryKey, data } = JSON.parse(json);
  saved.set(hash, { size: json.length, data, updatedAt });
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

export async function restoreQueries() {
  const records = await privateStorage.values(PREFIX);
  records.sort((one, other) => one.updatedAt - other.updatedAt).forEach(restore);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Takes up a later reply that another tab has stored. */
export async function restoreIfNewer({ queryKey }) {
  const record = await privateStorage.get(PREFIX + hashKey(queryKey));
  if (record?.updatedAt > queryClient.getQueryState(queryKey)?.dataUpdatedAt) restore(record);
}

onSessionEnd(() => saved.clear());
