import { startProcess } from '../../backend/tests/support/command.js';
import { emptyInstallation } from '../../backend/tests/support/database.js';
import { signInOn, startBrowser } from './app.js';

/** The demo command on fresh sample data, and a browser. People go by what comes before the @ of their address. */
export async function startDemo() {
  const installation = await emptyInstallation();
  const server = await startProcess('demo', installation.environment);
  const stopServer = () => server.stop().then(installation.remove);
  const browser = await startBrowser(server.url).catch(async (error) => {
    await stopServer();
    throw error;
  });

  return {
    signIn: (person) => server.signIn(`${person}@example.com`),
    /** A new device, showing `path` to `person`, or signed out with null. */
    async open(person, path, device) {
      const page = await browser.visit(path, device);
      if (person) await signInOn(page, `${person}@example.com`, '000000');
      return page;
    },
    stop: () => browser.stop().finally(stopServer),
  };
}
