// Enhanced status codes (RFC 3463) for a bad address, a mailbox's state and a message's size, and the usual words.
const ABOUT_THIS_MAIL =
  /\b[45]\.(1\.(1|2|3|6|10)|2\.[123]|3\.4)\b|mailbox (is )?full|user unknown|no such user|gr[ae]ylist/i;
// A sending quota, a rate limit, or a server that will not carry our mail.
const ABOUT_THE_SENDER = /^(421|530)|\b[45]\.4\.5\b|quota|limit|too many|relay|authenticat|sender/i;

export const isAboutThisMail = ({ response }) => ABOUT_THIS_MAIL.test(response);

/**
 * What a failed send means: `refused` for good, `delayed` for this mail alone, or `server` when the next mail
 * would fare no better.
 */
export function faultOf(error, { attempts }) {
  const { code, command, response, responseCode } = error;
  if (!['RCPT TO', 'DATA'].includes(command))
    return !code || ['NO_ANSWER', 'EMESSAGE'].includes(code) || command === 'API' ? 'delayed' : 'server';
  // The words may be about one address after all, so each mail holds up the others only once.
  if (ABOUT_THE_SENDER.test(response) && !isAboutThisMail(error))
    return attempts === 0 ? 'server' : 'delayed';
  return responseCode >= 500 ? 'refused' : 'delayed';
}
