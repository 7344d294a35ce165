import { stayDatesInput } from '@tenant-housing/common/rules/inputs/stays';
import { write } from '../http/endpoints.js';
import { changeStayDates } from '../services/stays/changeDates.js';
import { loadStay } from '../services/stays/records.js';
import { stayReply } from './replies/stays.js';

export default [
  write('PATCH /stays/:id', {
    summary: 'Change a stay’s dates',
    roles: ['company', 'staff'],
    body: stayDatesInput,
    reply: stayReply,
    run: (call, { id, ...dates }) => changeStayDates(call, id, dates),
    load: loadStay,
  }),
];
