import { Button, DraftNotice, IconButton, ListCard, ListRow, Stack, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { ReadingNotes } from './ReadingNotes';

/** Where a list comes in: a field to paste into or a chosen file, and what there is to say about reading it. */
export function ListSource({ list, hint, example, autoFocus }) {
  const { t } = useText();
  const { type } = useTheme();
  return (
    <Stack>
      {!list.file && list.values.text !== '' && <DraftNotice form={list.draft} />}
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
      {list.hasSource && <ReadingNotes key={list.file?.id} list={list} />}
    </Stack>
  );
}
