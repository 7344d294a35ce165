import { indexNewRows } from '../../database/wordIndex.js';

export default ({ database }) => indexNewRows(database);
