import { PDF_TYPE } from '../exports/pdf/renderPdf.js';
import { download } from '../http/endpoints.js';
import { evidencePdf } from '../services/moveOuts/evidencePdf.js';

export default [
  download('GET /stays/:id/move-out/report.pdf', {
    summary: "The evidence of a move-out, in the reader's language",
    type: PDF_TYPE,
    load: evidencePdf,
  }),
];
