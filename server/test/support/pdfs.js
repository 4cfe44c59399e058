import { buffer } from 'node:stream/consumers';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import PDFDocument from 'pdfkit';

/** A PDF that `draw(pdf)` fills. `options` go to pdfkit. */
export function drawnPdf(draw, options) {
  const pdf = new PDFDocument({ margin: 0, ...options });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

let library;

/** Each page's `text` and `render()`, read by PDFium, which shares no code with the writer. */
export async function readPdf(bytes) {
  library ??= await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  return [...pdf.pages()].map((page) => ({ text: page.getText(), render: () => page.render() }));
}
