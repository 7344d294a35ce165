import { signatureInput } from '@tenant-housing/common/rules/inputs/documents';
import { useRef, useState } from 'react';
import { Button, Card, ErrorBanner, Field, Row, showToast } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';
import { keepPhoto } from '../../../services/photos/photos';
import { serverNow } from '../../../services/server/serverClock';
import { useForm } from '../../../services/forms/useForm';
import { SignaturePad } from '../../../components/gestures';

const strokeInput = signatureInput.pick({ pointCount: true });

export function SignatureForm({ document }) {
  const { t } = useText();
  const pad = useRef(null);
  const [strokes, setStrokes] = useState([]);
  // A resting finger repeats its point, and that is no signature.
  const form = useForm({ schema: strokeInput, initial: { pointCount: new Set(strokes.flat()).size } });

  async function sign({ pointCount }) {
    const { id: documentId, version: documentVersion, language, title } = document;
    const signedAt = serverNow().toISOString();
    const imageKey = await keepPhoto(await pad.current.toPicture());
    await enqueue(
      'signature',
      { documentId, documentVersion, language, imageKey, pointCount, signedAt },
      { label: title },
    );
    showToast(t('documents.sign.done'));
  }

  function clear() {
    setStrokes([]);
    form.reset();
  }

  return (
    <Card>
      <Field
        label={t('documents.sign.label')}
        hint={t('documents.sign.hint', { version: document.version })}
        problem={form.problems.pointCount}
      >
        <SignaturePad ref={pad} label={t('documents.sign.pad')} strokes={strokes} onChange={setStrokes} />
      </Field>
      <ErrorBanner error={form.error} />
      <Row wrap>
        <Button grow size="large" variant="outline" label={t('documents.sign.clear')} onPress={clear} />
        <Button
          grow
          size="large"
          icon="draw-pen"
          label={t('documents.sign.action')}
          busy={form.isSubmitting}
          onPress={() => form.submit(sign)}
        />
      </Row>
    </Card>
  );
}
