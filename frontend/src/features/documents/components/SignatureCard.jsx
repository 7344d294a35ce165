import { Card, Text } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { PAPER } from '../../../components/gestures/paper';
import { SignedCopyButton } from './SignedCopyButton';

export function SignatureCard({ document: { title, version, signature, waiting } }) {
  const { t, format } = useText();
  const { imageKey, signedAt } = signature ?? waiting.payload;
  return (
    <Card>
      <Text weight="semibold">{t('documents.sign.label')}</Text>
      <Photo
        photo={imageKey}
        size="full"
        fit="contain"
        label={t('documents.sign.label')}
        style={{ height: 180, backgroundColor: PAPER }}
      />
      <Text variant="secondary">
        {t('documents.signedAt', { version, time: format.dateAndTime(signedAt) })}
      </Text>
      {signature && (
        <SignedCopyButton signature={signature} fileName={title} label={t('documents.copy.download')} />
      )}
    </Card>
  );
}
