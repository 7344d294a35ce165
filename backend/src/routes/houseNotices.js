import { id } from '@tenant-housing/common/rules/inputs/fields';
import {
  houseNoticeChange,
  houseNoticeInput,
  severalHousesInput,
} from '@tenant-housing/common/rules/inputs/houseNotices';
import { read, write } from '../http/endpoints.js';
import { changeHouseNotice, endHouseNotice, postHouseNotice } from '../services/houseNotices/posting.js';
import { listHouseNotices, loadHouseNotice } from '../services/houseNotices/reading.js';
import { houseNoticeReply } from './replies/houseNotices.js';
import { listOf, pageQuery } from './replies/parts.js';

const byStaff = { roles: ['staff'], reply: houseNoticeReply, load: loadHouseNotice };

export default [
  read('GET /house-notices', {
    summary: 'List the house notices that are for the caller and have not ended, the earliest first',
    query: pageQuery.extend({ propertyId: id.optional() }),
    reply: listOf(houseNoticeReply),
    load: listHouseNotices,
  }),
  read('GET /house-notices/:id', {
    ...byStaff,
    summary: 'A house notice, also one that has ended',
    load: (call, input) => loadHouseNotice(call, input.id),
  }),
  write('POST /properties/:id/notices', {
    ...byStaff,
    summary: 'Post a house notice to one property',
    body: houseNoticeInput,
    run: (call, input) => postHouseNotice(call, { ...input, propertyIds: [input.id] }),
  }),
  write('POST /house-notices', {
    ...byStaff,
    summary: 'Post a house notice to several properties',
    body: severalHousesInput,
    run: postHouseNotice,
  }),
  write('PATCH /house-notices/:id', {
    ...byStaff,
    summary: 'Change a house notice, which is then mailed again',
    body: houseNoticeChange,
    run: changeHouseNotice,
  }),
  write('POST /house-notices/:id/end', {
    ...byStaff,
    summary: 'End a house notice now',
    status: 200,
    run: endHouseNotice,
  }),
];
