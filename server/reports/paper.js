import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';

export const COLOURS = {
  navy: '#003F75',
  gold: '#C9980A',
  text: '#14212E',
  muted: '#4E5E6D',
  border: '#D3DCE5',
  panel: '#EEF2F6',
  white: '#FFFFFF',
};

export const MARGIN = 36;
export const BAND_HEIGHT = 20;
export const GAP = 8;
const FOOTER_HEIGHT = 40;
const ROW = { size: 8.5, padding: 2, nameWidth: 76 };

// pdfkit's own fonts drop every letter outside Western Europe.
const fontFile = (name) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const FONT_FILES = {
  regular: fontFile('DejaVuSansCondensed'),
  bold: fontFile('DejaVuSansCondensed-Bold'),
};
const FACES = { regular: openSync(FONT_FILES.regular), bold: openSync(FONT_FILES.bold) };

/** `text` with a visible mark in place of each character that the font cannot draw. */
function printable(text, weight) {
  return text.replaceAll('\t', ' ').replace(/[^\n -~]/gu, (character) => {
    return FACES[weight].hasGlyphForCodePoint(character.codePointAt(0)) ? character : '\uFFFD';
  });
}

/** A PDF with the report's look. Callers place everything, so text never turns a page by itself. */
export class Paper {
  #footer;
  #pageCount = 0;

  constructor({ title, footer }) {
    this.pdf = new PDFDocument({ autoFirstPage: false, lang: 'en-GB', info: { Title: title } });
    for (const [weight, file] of Object.entries(FONT_FILES)) this.pdf.registerFont(weight, file);
    this.#footer = footer;
  }

  /** The width between the margins. */
  get width() {
    return this.pdf.page.width - 2 * MARGIN;
  }

  /** Where content must end, above the footer. */
  get bottom() {
    return this.pdf.page.height - FOOTER_HEIGHT;
  }

  newPage(layout = 'portrait') {
    this.pdf.addPage({ size: 'A4', layout, margin: 0 });
    this.#pageCount += 1;
    this.y = MARGIN;
    const style = { size: 7, colour: COLOURS.muted };
    const y = this.bottom + 12;
    this.line(this.#footer, MARGIN, y, { ...style, width: this.width - 50 });
    this.line(`Page ${this.#pageCount}`, MARGIN, y, {
      ...style,
      width: this.width,
      align: 'right',
    });
  }

  /** Turns the page unless `height` fits on this one, upright. */
  makeRoom(height) {
    if (this.pdf.page.layout !== 'portrait' || this.y + height > this.bottom) this.newPage();
  }

  #use(text, { weight = 'regular', size = ROW.size }) {
    this.pdf.font(weight).fontSize(size);
    return printable(text, weight);
  }

  widthOf(text, style) {
    return this.pdf.widthOfString(this.#use(text, style));
  }

  heightOf(text, style) {
    return this.pdf.heightOfString(this.#use(text, style), { width: style.width });
  }

  /** Text that wraps within `style.width`. */
  text(text, x, y, style) {
    const { colour = COLOURS.text, width, align, height, ellipsis } = style;
    this.pdf
      .fillColor(colour)
      .text(this.#use(text, style), x, y, { width, align, height, ellipsis });
  }

  /** Text on one line, cut with an ellipsis. Only for what is printed in full elsewhere. */
  line(text, x, y, style) {
    const height = (style.size ?? ROW.size) * 1.5;
    this.text(text.replaceAll('\n', ' '), x, y, { ...style, height, ellipsis: true });
  }

  /** A navy band across the page, with its title in white. */
  band(title, { spare = 0 } = {}) {
    this.pdf.rect(MARGIN, this.y, this.width, BAND_HEIGHT).fill(COLOURS.navy);
    const style = { weight: 'bold', size: 10, colour: COLOURS.white };
    this.line(title, MARGIN + GAP, this.y + 4.5, { ...style, width: this.width - 2 * GAP - spare });
    this.y += BAND_HEIGHT;
  }

  rowHeight([, value], width) {
    return this.heightOf(value, { width: width - ROW.nameWidth - GAP }) + 2 * ROW.padding;
  }

  /** A row across the page, on the next page if it does not fit on this one. */
  flowRow(row) {
    this.makeRoom(this.rowHeight(row, this.width));
    this.row(row, this.width);
  }

  /** A `[name, value]` row at the present height. */
  row([name, value], width) {
    const top = this.y + ROW.padding;
    const nameStyle = { colour: COLOURS.muted, width: ROW.nameWidth - GAP };
    this.line(name, MARGIN + GAP, top, nameStyle);
    this.text(value, MARGIN + ROW.nameWidth + GAP, top, { width: width - ROW.nameWidth - GAP });
    this.y += this.rowHeight([name, value], width);
    this.pdf.moveTo(MARGIN, this.y).lineTo(MARGIN + width, this.y);
    this.pdf.lineWidth(0.3).stroke(COLOURS.border);
  }
}

const MOST_LINE_BREAKS = 10;

/** The rows that have a value. Many line breaks become ¶, so that any row fits on a page. */
export const filledRows = (rows) =>
  rows
    .filter(([, value]) => value)
    .map(([name, value]) => [
      name,
      value.split('\n').length > MOST_LINE_BREAKS ? value.replace(/\n+/g, ' ¶ ') : value,
    ]);
