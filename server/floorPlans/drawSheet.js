// Runs in a child process: PDFium and the HEIC decoder block their thread and never shrink.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { PLAN_FORM } from '#rules/limits';
import { measurePicture, refusingAs, uprightPicture, within } from '../pictures/decode.js';
import { refusal } from '../pictures/refusals.js';

const TILE_SIDE_PX = 2048;
const PDF_PIXELS_PER_POINT = 300 / 72;
// A large sheet is often exported on a small page, with its lettering shrunk to match.
const LEAST_PDF_SIDE_PX = 3000;
// Tiles that add less sharpness than this are not worth a tablet's download.
const LEAST_DETAIL_GAIN = 1.2;
// Measured on real sheets: half the bytes of JPEG or lossless WebP, with lettering intact.
const WEBP = { quality: 80, effort: 2 };

async function openPdf(path) {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const [library, bytes] = await Promise.all([PDFiumLibrary.init(), readFile(path)]);
  try {
    return await library.loadDocument(bytes);
  } catch (error) {
    throw refusal(/password|security/i.test(error.message) ? 'pdf_password' : 'pdf_damaged');
  }
}

async function rasterOfPdf(path) {
  const pdf = await openPdf(path);
  const page = pdf.getPage(0);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  // A page that cannot be loaded has no size.
  if (!(originalWidth > 0 && originalHeight > 0)) throw refusal('pdf_damaged');
  const sidePoints = Math.max(originalWidth, originalHeight);
  const wantedPx = Math.max(LEAST_PDF_SIDE_PX, sidePoints * PDF_PIXELS_PER_POINT);
  const scale = Math.min(PLAN_FORM.detailSidePx, wantedPx) / sidePoints;
  const scaled = (points) => Math.max(1, Math.round(points * scale));
  const { data, width, height } = await refusingAs('pdf_damaged', () =>
    page.render({
      width: scaled(originalWidth),
      height: scaled(originalHeight),
      renderFormFields: true,
    }),
  );
  return { data, raw: { width, height, channels: 4 }, pageCount: pdf.getPageCount() };
}

async function rasterOfPicture(path, kind) {
  const { pages = 1 } = await measurePicture(path);
  const { data, info } = await refusingAs('picture_damaged', async () => {
    const picture = await uprightPicture({ source: path, kind, sidePx: PLAN_FORM.detailSidePx });
    return picture.raw({ depth: 'uchar' }).toBuffer({ resolveWithObject: true });
  });
  const { width, height, channels } = info;
  return { data, raw: { width, height, channels }, pageCount: kind === 'tiff' ? pages : 1 };
}

function tileAreas({ width, height }) {
  const spans = (length) => {
    const size = Math.ceil(length / Math.ceil(length / TILE_SIDE_PX));
    return Array.from({ length: Math.ceil(length / size) }, (_, index) => ({
      from: index * size,
      size: Math.min(size, length - index * size),
    }));
  };
  return spans(height).flatMap((row) =>
    spans(width).map((column) => ({
      x: column.from,
      y: row.from,
      width: column.size,
      height: row.size,
    })),
  );
}

/** Draws the first page of a PDF or picture as a base image and, for a large sheet, detail tiles. */
export async function drawSheet({ path, kind }) {
  const { data, raw, pageCount } = await (kind === 'pdf' ? rasterOfPdf : rasterOfPicture)(
    path,
    kind,
  );
  const sheet = () => sharp(data, { raw }).removeAlpha().webp(WEBP);
  const drawTile = async (area) => {
    const region = { left: area.x, top: area.y, width: area.width, height: area.height };
    return { ...area, content: await sheet().extract(region).toBuffer() };
  };
  const hasDetail = Math.max(raw.width, raw.height) >= PLAN_FORM.baseSidePx * LEAST_DETAIL_GAIN;
  const [base, ...tiles] = await Promise.all([
    sheet().resize(within(PLAN_FORM.baseSidePx)).toBuffer({ resolveWithObject: true }),
    ...(hasDetail ? tileAreas(raw).map(drawTile) : []),
  ]);
  return {
    pageCount,
    base: { content: base.data, widthPx: base.info.width, heightPx: base.info.height },
    detail: hasDetail ? { widthPx: raw.width, heightPx: raw.height, tiles } : null,
  };
}
