import { language as knownLanguage } from '@tenant-housing/common/rules/inputs/fields';
import { CSV_TYPE, csvStream } from '../exports/csv.js';
import { XLSX_TYPE, xlsxStream } from '../exports/xlsx.js';
import { translatorFor } from '../texts.js';
import { download } from './endpoints.js';

const downloadAs =
  (extension, type, write) =>
  (address, { summary, query, fileName, tables, ...options }) =>
    download(`${address}.${extension}`, {
      ...options,
      summary: `${summary}, as ${extension.toUpperCase()}`,
      type,
      query: query.safeExtend({ language: knownLanguage.optional() }),
      async load(call, { language = call.user.language, ...filters }) {
        const inLanguage = { ...call, user: { ...call.user, language } };
        const content = write(await tables(inLanguage, filters, await translatorFor(language)), language);
        return { content, fileName: `${fileName(call, filters)}.${extension}` };
      },
    });

const csvDownload = downloadAs('csv', CSV_TYPE, ([table], language) => csvStream(table, language));

/** The route `<address>.xlsx`. `tables(call, filters, t)` gives its sheets, and `fileName(call, filters)` its name. */
export const workbookDownload = downloadAs('xlsx', XLSX_TYPE, xlsxStream);

/** The routes `<address>.csv` and `<address>.xlsx` of one `table(call, filters, t)`. */
export const tableDownloads = (address, { table, ...options }) =>
  [csvDownload, workbookDownload].map((route) =>
    route(address, { ...options, tables: (...inputs) => [table(...inputs)] }),
  );
