import * as given from '../given.js';
import { onFresh, plain, STAFF } from '../rowParts.js';

// prettier-ignore
export default [
  onFresh('POST /failed-mails/{id}/retry', STAFF, given.refusedMail),
  ...plain(STAFF, 'POST /failed-mails/retry', 'POST /today/restore-checked'),
];
