import { isLoopback } from '../isLoopback.js';

export const CONNECTIONS = 4;
export const SEND_DEADLINE = 30_000;

export async function openTransport(smtpUrl) {
  const { default: nodemailer } = await import('nodemailer');
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    maxConnections: CONNECTIONS,
    maxRequeues: 1,
    connectionTimeout: 10_000,
    greetingTimeout: 15_000,
    socketTimeout: 2 * SEND_DEADLINE,
    // Otherwise whoever strips STARTTLS from the server's greeting is sent the password.
    requireTLS: Boolean(url.username || url.password) && !isLoopback(url.hostname),
  };
  // Given a URL, nodemailer takes its options from the query alone.
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, value);
  }
  return nodemailer.createTransport(url.href);
}

/** Sends one message. The deadline aborts `controller`, and so may the caller. */
export async function sendInTime(transport, message, controller = new AbortController()) {
  const deadline = setTimeout(() => controller.abort(), SEND_DEADLINE);
  try {
    await transport.sendMail({ ...message, signal: controller.signal });
  } catch (error) {
    throw controller.signal.aborted ? noAnswer() : error;
  } finally {
    clearTimeout(deadline);
  }
}

const noAnswer = () =>
  Object.assign(new Error('The mail server did not answer in time'), { code: 'NO_ANSWER' });
