import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { download, write } from '../http/endpoints.js';
import { uploadedFile } from '../http/bodies.js';
import { pictureName } from '../media/store.js';
import { readPhoto, recordPhoto } from '../services/photos.js';
import { acceptUpload, UPLOAD_ROUTE } from '../services/uploads.js';
import { text } from './replies/parts.js';

export default [
  write(UPLOAD_ROUTE, {
    summary: 'Upload a JPEG, PNG or WebP picture',
    uploadBytes: LIMITS.pictureBytes,
    body: z.object({ file: uploadedFile }),
    reply: z.object({ key: text }),
    prepare: acceptUpload,
    unprepare: ({ store }, { key }) => store.remove(pictureName(key)),
    run: recordPhoto,
    load: (call, key) => ({ key }),
  }),
  download('GET /media/:key', {
    summary: 'A picture, for those who may see its record',
    type: 'image/jpeg',
    query: z.object({ size: z.enum(['thumb', 'full']).optional() }),
    load: async (call, input) => ({ content: await readPhoto(call, input) }),
  }),
];
