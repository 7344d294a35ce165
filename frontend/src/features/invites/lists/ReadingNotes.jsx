import { useState } from 'react';
import { Banner, ChoiceGroup, SelectField, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { firstFew } from './wording';

/** A question stays after it is answered, so that a wrong answer can be taken back. */
function useLastAsked(question) {
  const [last, setLast] = useState(null);
  if (question && question !== last) setLast(question);
  return last;
}

function SheetChoice({ list }) {
  const { t } = useText();
  const { data, error } = list.reading;
  const book = useLastAsked([data, error?.details].find((source) => source?.sheets));
  if (!(book?.sheets.length > 1)) return null;
  return (
    <SelectField
      label={t('crew.list.whichSheet', { count: book.sheets.length })}
      options={book.sheets.map((name) => ({ value: name, label: name }))}
      value={list.answers.sheet ?? book.sheet}
      onChange={(sheet) => list.answer({ sheet, dateOrder: undefined })}
    />
  );
}

function DateQuestion({ list }) {
  const { t, format } = useText();
  const { error } = list.reading;
  const isAsking = error?.code === 'ambiguous_dates';
  const question = useLastAsked(isAsking && error.details);
  if (!question || !(isAsking || list.answers.dateOrder)) return null;
  return (
    <ChoiceGroup
      label={t('crew.list.whichDate', question)}
      hint={t('crew.list.whichDateHint')}
      options={[
        { value: 'dmy', label: format.date(question.dayFirstDate) },
        { value: 'mdy', label: format.date(question.monthFirstDate) },
      ]}
      value={list.answers.dateOrder}
      onChange={(dateOrder) => list.answer({ dateOrder })}
    />
  );
}

function SpellingQuestion({ list }) {
  const { t } = useText();
  const encodings = useLastAsked(list.reading.data?.encodings);
  if (!encodings) return null;
  return (
    <ChoiceGroup
      label={t('crew.list.whichSpelling')}
      hint={t('crew.list.whichDateHint')}
      options={encodings.map(({ encoding, sample }) => ({ value: encoding, label: sample }))}
      value={list.answers.encoding}
      onChange={(encoding) => list.answer({ encoding })}
    />
  );
}

/** What the file holds and the preview does not. */
function describeOmissions(t, reading) {
  const { hiddenSheets = [], hiddenColumns, hiddenLines, struckRows, partlyStruckLines } = reading;
  const explained = new Set([...hiddenLines, ...struckRows.map(({ line }) => line)]);
  // A bare number would read as how many lines there are.
  const named = (line) => t('crew.list.line', { line });
  return Object.entries({
    hiddenSheets,
    hiddenColumns,
    hiddenLines: hiddenLines.map(named),
    struckRows: struckRows.map(({ line, label }) => `${named(line)} (${label})`),
    partlyStruckLines: partlyStruckLines.map(named),
    otherLines: reading.skippedLines.filter((line) => !explained.has(line)).map(named),
  })
    .filter(([, items]) => items.length > 0)
    .map(([kind, items]) => t(`crew.omitted.${kind}`, { items: firstFew(items) }));
}

/** What there is to ask and to say about reading a list. */
export function ReadingNotes({ list }) {
  const { t, errorText } = useText();
  const { data, error } = list.reading;
  const failed = [list.reading, list.check].find((query) => query.error);
  const canRetry = !(failed?.error.status < 500);
  const notes = data && [
    data.sheet && data.sheets.length === 1 && t('crew.list.sheet', { name: data.sheet }),
    data.guessedHeadings.length > 0 && t('crew.list.guessed', { names: data.guessedHeadings.join(', ') }),
    ...describeOmissions(t, data),
  ];

  return (
    <>
      <SheetChoice list={list} />
      <DateQuestion list={list} />
      <SpellingQuestion list={list} />
      {failed && error?.code !== 'ambiguous_dates' && (
        <Banner
          tone="red"
          message={errorText(failed.error)}
          action={canRetry && { label: t('ui.retry'), onPress: () => failed.refetch() }}
        />
      )}
      {notes?.filter(Boolean).map((note) => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
    </>
  );
}
