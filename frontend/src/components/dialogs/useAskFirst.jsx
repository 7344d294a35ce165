import { useRef, useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { Question } from './Confirm';

const MOST_LISTED = 6;

export const describeWarning = ({ t, format }, { code, ...params }) =>
  t(`stays.warnings.${code}`, format.params(params));

function Warnings({ warnings, onAnswer }) {
  const text = useText();
  const { t } = text;
  const lines = warnings.slice(0, MOST_LISTED).map((warning) => describeWarning(text, warning));
  if (warnings.length > MOST_LISTED) lines.push(t('stays.ask.more', { more: warnings.length - MOST_LISTED }));
  return (
    <Question
      title={t('stays.ask.title')}
      message={lines.join('\n\n')}
      cancelLabel={t('ui.back')}
      confirmLabel={t('stays.ask.confirm')}
      onAnswer={onAnswer}
    />
  );
}

/**
 * `[send, question]`, for a write that the server may warn of. `send` is like `run`, but asks before such a write
 * goes through. Render `question` inside the open dialog, if there is one.
 */
export function useAskFirst(run) {
  const [question, setQuestion] = useState(null);
  // Trying again after a lost reply must repeat the request that was confirmed.
  const confirmed = useRef(null);

  const ask = (warnings) =>
    new Promise((onAnswer) => setQuestion({ warnings, onAnswer })).finally(() => setQuestion(null));

  async function send(input) {
    if (confirmed.current === JSON.stringify(input)) return run(input);
    try {
      return await run({ ...input, askFirst: true });
    } catch (error) {
      if (error.code !== 'needs_confirmation' || !(await ask(error.details.warnings))) throw error;
      confirmed.current = JSON.stringify(input);
      return run(input);
    }
  }

  return [send, question && <Warnings {...question} />];
}
