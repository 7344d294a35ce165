import { buildApp } from './http/app.js';
import { warnOfUntrustedProxy } from './http/proxyWarning.js';
import { openSockets } from './http/sockets.js';
import { createMailer } from './mail/mailer.js';
import { createScheduler } from './scheduler/scheduler.js';
import { listeningUrl } from './settings.js';
import { waitAtMost } from './waitAtMost.js';
import { currentParts } from './workflows/invites/lateMail.js';

// Scheduled jobs and mail that are cut off are taken up again at the next start.
const BACKGROUND_GRACE = 20_000;

/** Serves `runtime` until `stop()`, which finishes the requests under way and closes the database. */
export async function startServer(runtime, { logStream = process.stderr } = {}) {
  const { settings } = runtime;
  const app = await buildApp(runtime, { logStream });
  if (!settings.trustProxy) app.addHook('onRequest', warnOfUntrustedProxy());
  runtime.log = app.log;
  runtime.mailer = createMailer(runtime, currentParts);
  runtime.sockets = await openSockets(app.server, runtime);
  // Closing the transport, not the session, tells the apps to reconnect.
  app.addHook('preClose', (done) => {
    runtime.sockets.engine.close();
    done();
  });

  const scheduler = await createScheduler(runtime);
  async function stop() {
    // A connection whose request ends from now on would otherwise be kept alive.
    const hangingUp = setInterval(() => app.server.closeIdleConnections(), 100);
    const background = Promise.all([scheduler.stop(), runtime.mailer.stop()]);
    await Promise.all([app.close(), waitAtMost(BACKGROUND_GRACE, background)]);
    clearInterval(hangingUp);
    await runtime.sockets.of('/').adapter.close();
    await runtime.database.close();
  }

  try {
    await app.listen({ port: settings.port, host: settings.host, backlog: 4096 });
  } catch (error) {
    await stop();
    throw error;
  }
  const url = listeningUrl(settings.host, app.server.address().port);
  settings.publicUrl ??= url;
  scheduler.start();

  return { url, stop, sweep: scheduler.sweep };
}
