import { LIMITS } from '@tenant-housing/common/rules/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { ListRefusal } from './ListRefusal.js';

const attribute = (tag, name) => tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1];

function unpack(bytes) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > LIMITS.importUnpackedBytes) throw new ListRefusal('list_too_large');
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** For each cell style, how many digits its number format pads to: 4 for `0000`. */
function paddedWidths(styles) {
  const formats = (styles.match(/<numFmt [^>]*>/g) ?? []).filter((tag) => /formatCode="0{2,32}"/.test(tag));
  const widths = new Map(
    formats.map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode').length]),
  );
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map((tag) => widths.get(attribute(tag, 'numFmtId')));
}

/** Excel stores the door code that it shows as 0471 as the number 471, and the library ignores formats. */
function keepLeadingZeros(files) {
  const widths = paddedWidths(strFromU8(files['xl/styles.xml'] ?? new Uint8Array()));
  if (!widths.some(Boolean)) return;
  for (const name of Object.keys(files).filter((path) => path.startsWith('xl/worksheets/'))) {
    const sheet = strFromU8(files[name]).replace(/(<c [^<>]*>)<v>(\d+)<\/v>/g, (cell, tag, digits) => {
      const width = (attribute(tag, 't') ?? 'n') === 'n' && widths[attribute(tag, 's')];
      return width ? `${tag}<v>${digits.padStart(width, '0')}</v>` : cell;
    });
    files[name] = strToU8(sheet);
  }
}

// Whole numbers stay as written, with their zeros; 1.1000000000000001 is the 1.1 that was typed.
const parseNumber = (written) => (/^\d+$/.test(written) ? written : String(Number(written)));

const asText = (value) => (value instanceof Date ? value.toJSON()?.slice(0, 10) : value) ?? '';

/** The sheets of an XLSX file, each as `{ name, table }`. */
export async function readWorkbook(bytes) {
  const files = unpack(bytes);
  keepLeadingZeros(files);
  const sheets = await readExcelFile(zipSync(files, { level: 0 }).buffer, { parseNumber });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    table: data.map((cells) => cells.map((value) => String(asText(value)))),
  }));
}
