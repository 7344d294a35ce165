#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { SetupError } from '../errors.js';

const { version } = createRequire(import.meta.url)('../../../package.json');

const SETTINGS_HELP = `
Settings are environment variables, also read from .env:
  PORT, HOST      where to listen (3000, 127.0.0.1)
  DATA_DIR        the embedded database and the pictures (./data; for the demo ./data-demo)
  DATABASE_URL    PostgreSQL instead: postgres://user:password@host/database
  S3_URL          an S3-compatible store instead: https://key:secret@host/bucket
  SMTP_URL        smtp://user:password@host:587, or smtps://…:465
  MAIL_FROM       the sender of invites and codes
  PUBLIC_URL      the address that people open, for links in mail
  TIME_ZONE       the operator's zone (Europe/Copenhagen)
  DUTY_PHONE      shown to people who cannot get in
  OPERATOR_NAME   your name, shown at sign-in and in mail and PDFs
  TRUST_PROXY     true, or the proxy's address, behind a TLS proxy`;

/** Each command loads only what it needs, so that --help and the short commands start quickly. */
const from =
  (file, name) =>
  async (...args) =>
    (await import(`./${file}.js`))[name](...args);

const program = new Command('tenant-housing')
  .description('Managed furnished rooms for travelling crews')
  .version(version)
  .showHelpAfterError('Add --help for usage.')
  .addHelpText('afterAll', SETTINGS_HELP);

program.command('serve').description('run the server').action(from('serve', 'serve'));
program
  .command('demo')
  .description('run on sample data; everyone signs in with 000000')
  .action(from('serve', 'demo'));
program
  .command('invite-staff')
  .description('invite a staff member and print a first sign-in code')
  .argument('<email>')
  .requiredOption('--name <name>', 'their full name')
  .option('--language <language>', 'da, de, en, it, pl or ro', 'en')
  .action(from('inviteStaff', 'inviteStaff'));
program
  .command('backup')
  .description('write the database and all pictures to a new file; the server may run meanwhile')
  .argument('<file>')
  .action(from('backups', 'backupCommand'));
program
  .command('restore')
  .description('load a backup into an empty DATA_DIR, or an empty database and store')
  .argument('<file>')
  .action(from('backups', 'restoreCommand'));
program
  .command('doctor')
  .description('check settings, database, store and mail')
  .option('--mail-to <email>', 'also send a test mail to this address')
  .action(from('doctor', 'doctor'));

if (existsSync('.env')) process.loadEnvFile();

try {
  await program.parseAsync();
} catch (error) {
  // An error with a code comes from the system or a server, and its message is all that an operator can use.
  const isExpected = error instanceof SetupError || error.code;
  console.error(isExpected ? `Error: ${error.message || error.code}` : error);
  process.exit(1);
}
