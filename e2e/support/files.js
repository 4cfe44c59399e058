// Each fixture is `{ name, mimeType, buffer }`, which `setFiles` and `api.upload` both take.
import { buffer as readAll } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const draw = (width, height, shapes) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 400 300" preserveAspectRatio="none">${shapes}</svg>`),
  );

/** A JPEG of a pipe through a wall. Each seed gives other bytes. */
export async function photoFile({ seed = 1, width = 1600, height = 1200 } = {}) {
  const picture = draw(
    width,
    height,
    `<rect width="400" height="300" fill="hsl(${(seed * 47) % 360},20%,65%)"/>
     <circle cx="${120 + (seed % 163)}" cy="150" r="70" fill="#8c3b2e"/>
     <circle cx="${120 + (seed % 163)}" cy="150" r="${25 + (seed % 23)}" fill="#333"/>`,
  );
  const buffer = await picture.jpeg({ quality: 80 }).toBuffer();
  return { name: `photo-${seed}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** A PNG plan of six rooms off a corridor. */
export async function planFile({ width = 2000, height = 1500 } = {}) {
  const picture = draw(
    width,
    height,
    `<rect width="400" height="300" fill="#fff"/>
     <path d="M20 20h360v260H20zM20 130h360M20 170h360M140 20v110M260 20v110M140 170v110M260 170v110"
       fill="none" stroke="#222" stroke-width="2"/>`,
  );
  return { name: 'plan.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() };
}

/** A PDF with a navy block and its number on each page. `options` go to pdfkit. */
export async function pdfFile({ pages = 1, ...options } = {}) {
  const pdf = new PDFDocument({ size: 'A4', autoFirstPage: false, ...options });
  for (let page = 1; page <= pages; page += 1) {
    pdf.addPage().rect(50, 120, 495, 300).fill('#003F75');
    pdf.fontSize(32).text(`Page ${page}`, 50, 60);
  }
  pdf.end();
  return { name: 'report.pdf', mimeType: 'application/pdf', buffer: await readAll(pdf) };
}
