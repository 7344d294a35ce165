// What a PDF is made of. Each block is plain data with a `kind`, and is drawn below the one before it.
import { COLORS, inStyle, MARGIN, TONES, WIDTH } from './look.js';

const LABEL_WIDTH = 130;
const ROW_HEIGHT = 28;
const SUBHEADING_HEIGHT = 34;
const MOST_KEPT = 340;
const PICTURE = { height: 120, heightForFour: 88, minWidth: 99, maxWidth: 240, gap: 8, captionHeight: 34 };
const PILL = { height: 17, padding: 8 };

function makeRoom(pdf, height) {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

/** Roughly the room that the next blocks need before a page may end: all that is under a subheading, if it is short. */
function heightToKeep(following) {
  const end = following.findIndex(({ kind }) => kind === 'heading' || kind === 'subheading');
  const heights = following.slice(0, end < 0 ? undefined : end).map(({ kind, rows }) => {
    if (kind === 'pictures') return PICTURE.height + PICTURE.captionHeight;
    return ROW_HEIGHT * (rows?.length ?? 1);
  });
  return Math.min(
    MOST_KEPT,
    heights.reduce((sum, height) => sum + height, SUBHEADING_HEIGHT),
  );
}

const write = (pdf, text, options) => pdf.text(text, MARGIN, pdf.y, { width: WIDTH, ...options });

function rule(pdf, color, thickness) {
  pdf.rect(MARGIN, pdf.y, WIDTH, thickness).fill(color);
  pdf.y += thickness;
}

/** Returns the pill's width. */
function drawPill(pdf, { label, tone }, top) {
  const width = inStyle(pdf, 'pill').widthOfString(label) + 2 * PILL.padding;
  const left = MARGIN + WIDTH - width;
  pdf.roundedRect(left, top, width, PILL.height, PILL.height / 2).fill(TONES[tone].bg);
  pdf.fillColor(TONES[tone].fg).text(label, left + PILL.padding, top + 3.5, { lineBreak: false });
  return width;
}

function drawPicture(pdf, { image, instead, caption }, { left, top, width, height }) {
  if (image) {
    pdf.image(image, left, top, { fit: [width, height] });
  } else {
    pdf.rect(left, top, width, height).fill(TONES.neutral.bg);
    const centred = { width: width - 12, align: 'center' };
    inStyle(pdf, 'caption').text(instead, left + 6, top + height / 2 - 8, centred);
  }
  inStyle(pdf, 'caption').text(caption ?? '', left, top + height + 3, { width, lineGap: 0 });
}

export const BLOCKS = {
  /** `{ text, subtitle }` */
  title(pdf, { text, subtitle }) {
    write(inStyle(pdf, 'title'), text);
    write(inStyle(pdf, 'subtitle'), subtitle);
    pdf.y += 8;
    rule(pdf, COLORS.brand, 2);
    pdf.y += 12;
  },

  /** `{ text, tone? }` */
  heading(pdf, { text, tone }, following) {
    pdf.y += 14;
    makeRoom(pdf, 24 + heightToKeep(following.slice(following[0]?.kind === 'subheading' ? 1 : 0)));
    write(inStyle(pdf, 'heading', TONES[tone]?.fg), text);
    pdf.y += 2;
  },

  /** `{ text, pill?: { label, tone } }`, under a thin line. */
  subheading(pdf, { text, pill }, following) {
    makeRoom(pdf, heightToKeep(following));
    pdf.y += 4;
    rule(pdf, COLORS.divider, 0.75);
    const top = pdf.y + 8;
    const pillWidth = pill ? drawPill(pdf, pill, top - 1) : 0;
    inStyle(pdf, 'subheading').text(text, MARGIN, top, { width: WIDTH - pillWidth - 8 });
    pdf.y += 5;
  },

  /** `{ text }` */
  paragraph(pdf, { text }) {
    write(inStyle(pdf, 'body'), text);
    pdf.y += 6;
  },

  /** `{ text }` */
  footnote(pdf, { text }) {
    pdf.y += 12;
    write(inStyle(pdf, 'caption'), text);
  },

  /** `{ rows: [{ label, text, note?, tone? }] }`: labels in one column, and beside each its text over a small note. */
  facts(pdf, { rows }) {
    const column = [MARGIN + LABEL_WIDTH, undefined, { width: WIDTH - LABEL_WIDTH }];
    for (const { label, text, note, tone } of rows) {
      const labelOptions = { width: LABEL_WIDTH - 10 };
      makeRoom(pdf, Math.max(ROW_HEIGHT, inStyle(pdf, 'label').heightOfString(label, labelOptions)));
      const { y: top, page } = pdf;
      const labelEnd = write(pdf, label, labelOptions).y;
      pdf.y = top;
      if (text) inStyle(pdf, tone ? 'strong' : 'body', TONES[tone]?.fg).text(text, ...column);
      if (note) inStyle(pdf, 'caption').text(note, ...column);
      pdf.y = Math.max(pdf.y, pdf.page === page ? labelEnd : 0) + 4;
    }
  },

  /** `{ pictures: [{ jpeg, caption? }] }`, side by side and uncropped. One with no `jpeg` shows its text `instead`. */
  pictures(pdf, { pictures }) {
    const height = pictures.length > 3 ? PICTURE.heightForFour : PICTURE.height;
    let left = Infinity;
    let top;
    let bottom = pdf.y;
    for (const picture of pictures) {
      const image = picture.jpeg && pdf.openImage(Buffer.from(picture.jpeg));
      const natural = image ? (height * image.width) / image.height : 0;
      const width = Math.min(PICTURE.maxWidth, Math.max(PICTURE.minWidth, natural));
      if (left + width > MARGIN + WIDTH) {
        pdf.y = bottom;
        makeRoom(pdf, height + PICTURE.captionHeight);
        [left, top, bottom] = [MARGIN, pdf.y, pdf.y];
      }
      drawPicture(pdf, { ...picture, image }, { left, top, width, height });
      left += width + PICTURE.gap;
      bottom = Math.max(bottom, pdf.y + 6);
    }
    pdf.y = bottom;
  },
};
