import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './waiting.js';

export const smtpRefusal = (responseCode, text) => Object.assign(new Error(text), { responseCode });

/**
 * A real SMTP server on loopback. It refuses every recipient whose address starts with `unknown`.
 * `overrides` are options of smtp-server.
 */
export async function startMailbox(overrides) {
  const mails = [];
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, session, done) =>
        done(address.startsWith('unknown') && smtpRefusal(550, 'No such user')),
      onData: (stream, { envelope }, done) =>
        simpleParser(stream).then(({ subject, text, headers }) => {
          mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, headers });
          done();
        }, done),
      ...overrides,
    });
    // A client that is killed resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }
  await start();

  const to = (address) => mails.filter((mail) => mail.to === address);
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    to,
    /** Waits for a mail to `address` whose subject or text matches, and takes it out of the box. */
    async take(address, pattern = /./) {
      const mail = await eventually(
        () => to(address).find(({ subject, text }) => pattern.test(`${subject}\n${text}`)),
        `a mail to ${address} with ${pattern}`,
      );
      return mails.splice(mails.indexOf(mail), 1)[0];
    },
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
