import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { loadHome } from '../views/home/home.js';
import { homeReply } from './replies/home.js';
import { queryFlag } from './replies/parts.js';

export default [
  read('GET /home', {
    summary: 'A resident’s stays with their codes, and what waits for them',
    roles: ['resident'],
    query: z.object({ background: queryFlag }),
    reply: homeReply,
    load: loadHome,
  }),
];
