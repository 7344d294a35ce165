import { useEffect, useMemo, useState } from 'react';
import { pickFile } from '../../../platform/device/files';
import { newId } from '../../../platform/device/ids';
import { useListCheck, useListImport, useListReading } from '../../../services/imports';
import { useDraft } from '../../../services/forms/useDraft';
import { usablePeriod } from '../periods';
import { applyCorrections, correctionKey, faultsOf, isReady, toConfirmed } from './rows';

const TYPING_PAUSE = 300;
const NO_ROWS = [];
const NO_CORRECTIONS = {};

function useAfterPause(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

/**
 * A list on its way from a paste or a file, through corrections, to its confirmation. `initial` holds what
 * `set` can change for the whole list: `start`, `end`, `companyId` and `endEarlierStays`.
 */
export function useList(kind, { draftKey, initial } = {}) {
  const [changes, setChanges, clearChanges] = useDraft(draftKey, {});
  const [file, setFile] = useState(null);
  const values = { text: '', corrections: NO_CORRECTIONS, ...initial, ...changes };
  const set = (changed) => setChanges((current) => ({ ...current, ...changed }));

  const text = useAfterPause(values.text.trimEnd());
  const hasSource = Boolean(file || (text && values.text));
  // The answer is about one value, so another list is asked about afresh.
  const sourceKey = file?.id ?? text.split('\n', 3).join();
  const dateOrder = values.dateAnswer?.sourceKey === sourceKey ? values.dateAnswer.order : undefined;
  const reading = useListReading(kind, { file, text, dateOrder });
  const readRows = hasSource ? reading.data?.rows : undefined;
  const original = useMemo(() => readRows?.map(({ given }) => given) ?? NO_ROWS, [readRows]);
  const given = useMemo(() => applyCorrections(original, values.corrections), [original, values.corrections]);

  const options = {
    ...usablePeriod(values),
    companyId: values.companyId ?? undefined,
    endEarlierStays: values.endEarlierStays,
  };
  const check = useListCheck(kind, { ...options, rows: given }, file);
  const importing = useListImport(kind);

  const rows = (given.length > 0 && check.data?.rows) || NO_ROWS;
  const sharesDates = kind === 'crew';
  const ready = rows.filter(isReady);
  const faulty = rows.filter((row) => faultsOf(row, { sharesDates }).length > 0);
  const isLoading = (query) => query.isLoading || (query.isPlaceholderData && query.isFetching);

  return {
    values,
    set,
    file,
    reading,
    check,
    hasSource,
    rows,
    ready,
    faulty,
    sharesDates,
    dateOrder,
    leftOutCount: original.length - given.length,
    /** While true, `rows` are those of a moment ago. */
    isUpdating: text !== values.text.trimEnd() || isLoading(reading) || isLoading(check),
    isConfirming: importing.isPending,
    refusal: importing.error,
    answerDateOrder: (order) => set({ dateAnswer: { sourceKey, order } }),
    removeFile: () => setFile(null),
    async chooseFile() {
      const picked = await pickFile();
      if (picked) setFile({ ...picked, id: newId() });
    },
    correct(line, correction) {
      const key = correctionKey(original.find((row) => row.line === line));
      set({
        corrections: {
          ...values.corrections,
          [key]: correction && { ...values.corrections[key], ...correction },
        },
      });
    },
    putBack: () =>
      set({ corrections: Object.fromEntries(Object.entries(values.corrections).filter(([, kept]) => kept)) }),
    /** Gives null on a refusal. A list with lines still to fix stays, and those just sent show as unchanged. */
    async confirm() {
      const reply = await importing.run({ ...options, rows: toConfirmed(rows) }).catch(() => null);
      if (!reply) return null;
      const isFinished = rows.every(({ action }) => action);
      if (isFinished) {
        setFile(null);
        await clearChanges();
      }
      return { isFinished };
    },
  };
}
