import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';
import { textsFor } from '../../texts.js';
import { BLOCKS } from './blocks.js';
import { MARGIN, inStyle, WIDTH } from './look.js';
import { createSpeller } from './spelling.js';

const [{ title, language, ...content }] = await once(parentPort, 'message');
const fontFile = (weight) =>
  fileURLToPath(new URL(`../../../assets/fonts/Inter-${weight}.otf`, import.meta.url));

const speller = createSpeller(openSync(fontFile('Regular')));
const { footer, blocks } = speller.spell(content);
if (speller.wasNeeded) {
  const { t } = await textsFor(language, 'UTC');
  blocks.push({ kind: 'footnote', text: t('checklists.report.spelledOut') });
}

const pdf = new PDFDocument({
  size: 'A4',
  margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12 },
  font: null,
  lang: language,
  displayTitle: true,
  bufferPages: true,
  info: { Title: title, Creator: 'Tenant Housing' },
});
pdf.registerFont('regular', fontFile('Regular'));
pdf.registerFont('bold', fontFile('SemiBold'));

blocks.forEach((block, index) => BLOCKS[block.kind](pdf, block, blocks.slice(index + 1)));

const { count } = pdf.bufferedPageRange();
for (let page = 0; page < count; page++) {
  pdf.switchToPage(page);
  // Otherwise text in the margin would begin a new page.
  pdf.page.margins.bottom = 0;
  const y = pdf.page.height - MARGIN + 6;
  inStyle(pdf, 'caption').text(footer, MARGIN, y, { width: WIDTH - 50, height: 12, ellipsis: true });
  pdf.text(`${page + 1} / ${count}`, MARGIN, y, { width: WIDTH, align: 'right' });
}

pdf.end();
parentPort.postMessage(await buffer(pdf));
