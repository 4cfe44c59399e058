// Draws the app's icons. Run it after changing the mark, and commit what it writes.
import path from 'node:path';
import sharp from 'sharp';
import { APP } from './run.js';

const NAVY = '#003F75';
const GOLD = '#C9980A';

// A map pin with a flame in it, centred on 0,0 and 100 units tall.
const MARK = `
  <path fill="${GOLD}" d="M0 50C-9 38-37 12-37-13a37 37 0 0 1 74 0C37 12 9 38 0 50z"/>
  <circle cy="-13" r="28" fill="${NAVY}"/>
  <path fill="#fff" d="M-1-35C3-27 14-21 14-8A14 14.5 0 0 1-14-8c0-5 2-9 5.5-12.5 0 4 1 6 3 7.5C-7-21-5.5-29-1-35z"/>
  <path fill="${GOLD}" d="M1-13c2 4 6.5 7 6.5 12.5a7 7 0 0 1-14 0C-6.5-6-1-8 1-13z"/>`;

const PICTURES = [
  { file: 'assets/icon.png', side: 1024, scale: 0.7, corner: 0 },
  // Android masks all but the middle two thirds.
  { file: 'assets/adaptive-icon.png', side: 1024, scale: 0.48 },
  { file: 'assets/splash.png', side: 1024, scale: 0.64 },
  { file: 'assets/logo.png', side: 288, scale: 0.74, corner: 22 },
  { file: 'assets/favicon.png', side: 48, scale: 0.86, corner: 20 },
  { file: 'public/icon-512.png', side: 512, scale: 0.7, corner: 0 },
];

for (const { file, side, scale, corner } of PICTURES) {
  const ground =
    corner === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${NAVY}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
    viewBox="-50 -50 100 100">${ground}<g transform="scale(${scale})">${MARK}</g></svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(path.join(APP, file));
}
