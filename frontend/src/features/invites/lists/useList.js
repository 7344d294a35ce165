import { useEffect, useMemo, useState } from 'react';
import { useAskFirst } from '../../../components';
import { pickFile } from '../../../platform/device/files';
import { newId } from '../../../platform/device/ids';
import { useListCheck, useListImport, useListReading } from '../../../services/imports';
import { useDraft } from '../../../services/forms/useDraft';
import { usablePeriod } from '../periods';
import { applyCorrections, changesFirst, correctionKey, faultsOf, isReady, toConfirmed } from './rows';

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
  const [changes, setChanges, clearChanges, draft] = useDraft(draftKey, {});
  const [file, setFile] = useState(null);
  // Ticks are not part of the draft, so that a list which is chosen again overrules nobody by itself.
  const [ticks, setTicks] = useState(NO_CORRECTIONS);
  const values = { text: '', corrections: NO_CORRECTIONS, ...initial, ...changes };
  const set = (changed) => setChanges((current) => ({ ...current, ...changed }));

  const text = useAfterPause(values.text.trimEnd());
  const hasSource = Boolean(file || (text && values.text));
  // Answers are about one list, so another is asked about afresh.
  const sourceKey = file?.id ?? text.split('\n', 3).join();
  const answers = values.answeredFor === sourceKey ? values.answers : {};
  const reading = useListReading(kind, { file, text, answers });
  const awaitsSpelling = hasSource && Boolean(reading.data?.encodings);
  const readRows = hasSource && !awaitsSpelling ? reading.data?.rows : undefined;
  const original = useMemo(() => readRows?.map(({ given }) => given) ?? NO_ROWS, [readRows]);
  const given = useMemo(
    () => applyCorrections(original, values.corrections, ticks),
    [original, values.corrections, ticks],
  );
  const keyOf = (line) => correctionKey(original.find((row) => row.line === line));
  if (!hasSource && ticks !== NO_CORRECTIONS) setTicks(NO_CORRECTIONS);

  const options = {
    ...usablePeriod(values),
    companyId: values.companyId ?? undefined,
    endEarlierStays: values.endEarlierStays,
  };
  const check = useListCheck(kind, { ...options, rows: given }, file);
  const importing = useListImport(kind);
  const [send, question] = useAskFirst(importing.run);

  const checked = (given.length > 0 && check.data?.rows) || NO_ROWS;
  const rows = useMemo(() => changesFirst(checked), [checked]);
  const sharesDates = kind === 'crew';
  const ready = rows.filter(isReady);
  const faulty = rows.filter((row) => faultsOf(row, { sharesDates }).length > 0);
  const isLoading = (query) => query.isLoading || (query.isPlaceholderData && query.isFetching);

  return {
    values,
    set,
    draft,
    file,
    reading,
    check,
    hasSource,
    rows,
    ready,
    faulty,
    sharesDates,
    answers,
    awaitsSpelling,
    leftOutCount: original.length - given.length,
    /** While true, `rows` are those of a moment ago. */
    isUpdating: text !== values.text.trimEnd() || isLoading(reading) || isLoading(check),
    isConfirming: importing.isPending,
    refusal: importing.error,
    question,
    /** Takes `dateOrder`, `sheet` or `encoding`. */
    answer: (answer) => set({ answeredFor: sourceKey, answers: { ...answers, ...answer } }),
    removeFile: () => setFile(null),
    async chooseFile() {
      const picked = await pickFile();
      if (picked) setFile({ ...picked, id: newId() });
    },
    isTicked: (line, name) => Boolean(ticks[keyOf(line)]?.[name]),
    tick: (line, tick) => setTicks((all) => ({ ...all, [keyOf(line)]: { ...all[keyOf(line)], ...tick } })),
    correct(line, correction) {
      const key = keyOf(line);
      set({
        corrections: {
          ...values.corrections,
          [key]: correction && { ...values.corrections[key], ...correction },
        },
      });
    },
    putBack: () =>
      set({ corrections: Object.fromEntries(Object.entries(values.corrections).filter(([, kept]) => kept)) }),
    /** Returns null on a refusal. A list with lines still to fix stays, and those just sent show as unchanged. */
    async confirm() {
      const reply = await send({ ...options, rows: toConfirmed(checked) }).catch(() => null);
      if (!reply) return null;
      setTicks(NO_CORRECTIONS);
      const isFinished = rows.every(({ action }) => action);
      if (isFinished) {
        setFile(null);
        await clearChanges();
      }
      const sendsMail = ready.some(({ email, holdBack }) => email && !holdBack);
      return { isFinished, isMailWaiting: sendsMail && !reply.hasMailServer };
    },
  };
}
