import { useState } from 'react';
import { Dialog, ListCard, ListRow, QueryState, SectionHeader } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSignatures, useSignedText } from '../../../services/documents';
import { DocumentText } from './DocumentText';
import { SignedCopyButton } from './SignedCopyButton';

function SignedVersion({ signature, title, onClose }) {
  const { t } = useText();
  const query = useSignedText(signature.id);
  const download = query.data && (
    <SignedCopyButton
      signature={signature}
      fileName={query.data.title}
      label={t('documents.copy.download')}
    />
  );
  return (
    <Dialog visible title={title} onClose={onClose} footer={download}>
      <QueryState query={query}>
        {({ bodyMarkdown, language }) => <DocumentText markdown={bodyMarkdown} language={language} />}
      </QueryState>
    </Dialog>
  );
}

/** What the resident signed before the version that is shown. */
export function EarlierVersions({ document }) {
  const { t, format } = useText();
  const earlier = useSignatures(document.id).items.filter(
    ({ documentVersion }) => documentVersion < document.version,
  );
  const [opened, setOpened] = useState(null);
  if (earlier.length === 0) return null;

  const titleOf = ({ documentVersion: version, signedAt }) =>
    t('documents.signedAt', { version, time: format.dateAndTime(signedAt) });
  return (
    <>
      <SectionHeader title={t('documents.earlier')} />
      <ListCard>
        {earlier.map((signature) => (
          <ListRow
            key={signature.id}
            icon="file-check-outline"
            tone="green"
            title={titleOf(signature)}
            onPress={() => setOpened(signature)}
          />
        ))}
      </ListCard>
      {opened && <SignedVersion signature={opened} title={titleOf(opened)} onClose={() => setOpened(null)} />}
    </>
  );
}
