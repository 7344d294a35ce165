import { existsSync } from 'node:fs';
import { backUp } from '../backup/backUp.js';
import { describeMissing } from '../backup/missingPictures.js';
import { verifyArchive } from '../backup/reading.js';
import { restore } from '../backup/restore.js';
import { refuseNewerFormat } from '../database/migrate.js';
import { connectDatabase, connectIfInstalled } from '../database/open.js';
import { SetupError } from '../errors.js';
import { openStore } from '../media/store.js';
import { readSettings } from '../settings.js';
import { textsFor } from '../texts.js';

const PROGRESS_INTERVAL = 2000;

const counted = ({ rows, pictures }) => `${rows} rows and ${pictures} pictures`;

function progressReporter() {
  let lastReport = Date.now();
  return (totals) => {
    if (Date.now() - lastReport < PROGRESS_INTERVAL) return;
    lastReport = Date.now();
    console.error(`${counted(totals)} so far`);
  };
}

export async function backupCommand(file) {
  if (existsSync(file))
    throw new SetupError(`${file} exists, and a backup never replaces a file. Choose another name.`);
  const settings = readSettings(process.env);
  const store = await openStore(settings);
  const database = await connectIfInstalled(settings, { forLongWork: true });
  if (!database) throw new SetupError('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');

  const totals = await backUp({ database, store }, file, progressReporter()).finally(database.close);
  console.log(`Wrote ${counted(totals)} to ${file}.`);
  if (totals.missing.length > 0) throw new SetupError(`The backup lacks ${describeMissing(totals.missing)}.`);
}

export async function restoreCommand(file) {
  const settings = readSettings(process.env);
  console.error(`Checking ${file}`);
  const manifest = await verifyArchive(file);
  refuseNewerFormat(manifest.migrations);

  const store = await openStore(settings);
  const database = await connectDatabase(settings, { forLongWork: true });
  const totals = await restore({ database, store, settings }, file, manifest, progressReporter()).finally(
    database.close,
  );
  const { t, format } = await textsFor('en', settings.timeZone);
  const time = format.dateAndTime(manifest.takenAt);
  console.log(`Restored ${counted(totals)}.`);
  console.log(`${t('today.restored.title', { time })}. ${t('today.restored.message')}`);
}
