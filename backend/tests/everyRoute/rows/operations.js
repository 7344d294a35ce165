import * as given from '../given.js';
import { onFresh, STAFF } from '../rowParts.js';

// prettier-ignore
export default [
  onFresh('POST /failed-mails/{id}/retry', STAFF, given.refusedMail),
];
