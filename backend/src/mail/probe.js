import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import addressparser from 'nodemailer/lib/addressparser';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { isAboutThisMail } from './faults.js';
import { SEND_DEADLINE } from './transport.js';

// A reserved domain, so it is foreign to every server, as residents' addresses are.
const OUTSIDER = 'doctor@example.org';

/** Goes through sending a mail to another domain, and hangs up before its first line. Throws what the server refuses. */
export async function probeRelay({ options }, mailFrom) {
  const connection = new SMTPConnection({ ...options, socketTimeout: SEND_DEADLINE });
  const step = (name, ...args) => promisify(connection[name]).call(connection, ...args);
  const failure = new Promise((resolve, reject) => connection.on('error', reject));

  async function converse() {
    await step('connect');
    if (options.auth && connection.allowsAuth) await step('login', options.auth);
    const envelope = { from: addressparser(mailFrom)[0].address, to: OUTSIDER };
    await new Promise((resolve, reject) =>
      connection.send(envelope, new Readable({ read: () => setImmediate(resolve) }), reject),
    );
  }

  try {
    await Promise.race([converse(), failure]);
  } catch (error) {
    // A server that looks the domain up has agreed to relay by then.
    if (!isAboutThisMail(error)) throw error;
  } finally {
    connection.close();
  }
}
