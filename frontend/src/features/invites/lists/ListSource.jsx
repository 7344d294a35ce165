import { useState } from 'react';
import {
  Banner,
  Button,
  ChoiceGroup,
  IconButton,
  ListCard,
  ListRow,
  Stack,
  Text,
  TextField,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { firstFew } from './wording';

/** Stays after it is answered, so that a wrong answer can be taken back. */
function DateQuestion({ list }) {
  const { t, format } = useText();
  const { error } = list.reading;
  const [question, setQuestion] = useState(null);
  const isAsking = error?.code === 'ambiguous_dates';
  if (isAsking && question !== error.details) setQuestion(error.details);
  if (!question || !(isAsking || list.dateOrder)) return null;

  return (
    <ChoiceGroup
      label={t('crew.list.whichDate', question)}
      hint={t('crew.list.whichDateHint')}
      options={[
        { value: 'dmy', label: format.date(question.dayFirstDate) },
        { value: 'mdy', label: format.date(question.monthFirstDate) },
      ]}
      value={list.dateOrder}
      onChange={list.answerDateOrder}
    />
  );
}

function ReadingNotes({ list }) {
  const { t, errorText } = useText();
  const { data, error } = list.reading;
  const failed = [list.reading, list.check].find((query) => query.error);
  const skipped = data?.skippedLines ?? [];
  const canRetry = !(failed?.error.status < 500);

  return (
    <>
      <DateQuestion list={list} />
      {failed && error?.code !== 'ambiguous_dates' && (
        <Banner
          tone="red"
          message={errorText(failed.error)}
          action={canRetry && { label: t('ui.retry'), onPress: () => failed.refetch() }}
        />
      )}
      {Boolean(data?.sheet) && <Text variant="secondary">{t('crew.list.sheet', { name: data.sheet })}</Text>}
      {data?.guessedHeadings.length > 0 && (
        <Text variant="secondary">{t('crew.list.guessed', { names: data.guessedHeadings.join(', ') })}</Text>
      )}
      {skipped.length > 0 && (
        <Text variant="secondary">{t('crew.list.skipped', { lines: firstFew(skipped) })}</Text>
      )}
    </>
  );
}

/** Where a list comes in: a field to paste into or a chosen file, and what there is to say about reading it. */
export function ListSource({ list, hint, example, autoFocus }) {
  const { t } = useText();
  const { type } = useTheme();
  return (
    <Stack>
      {list.file ? (
        <ListCard>
          <ListRow
            icon="file-table-outline"
            tone="green"
            title={list.file.name}
            trailing={<IconButton icon="close" label={t('crew.list.removeFile')} onPress={list.removeFile} />}
          />
        </ListCard>
      ) : (
        <TextField
          label={t('crew.list.pasted')}
          hint={list.hasSource ? undefined : hint}
          placeholder={example}
          value={list.values.text}
          onChange={(text) => list.set({ text })}
          multiline
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          inputStyle={[{ height: 112 }, list.values.text !== '' && type.secondary]}
        />
      )}
      {!list.file && list.values.text === '' && (
        <Button
          variant="outline"
          icon="file-upload-outline"
          label={t('crew.list.chooseFile')}
          onPress={list.chooseFile}
        />
      )}
      {list.hasSource && <ReadingNotes list={list} />}
    </Stack>
  );
}
