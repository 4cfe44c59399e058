import { COLOURS } from './paper.js';

/** As on the tablet, each status has its own shape, so that a grey print still tells them apart. */
export const PIN_LOOKS = {
  finished: { shape: 'M-10 -10h20v20h-20z', colour: '#2E8B35' },
  before_taken: { shape: 'M0 -14l13 23h-26z', colour: '#F08700' },
  open: { shape: 'M-11 0a11 11 0 1 1 22 0a11 11 0 1 1 -22 0z', colour: '#6B7783' },
};

const SHAPE_RADIUS = 11;

export function drawPin(pdf, status, x, y, radius) {
  const { shape, colour } = PIN_LOOKS[status];
  pdf
    .save()
    .translate(x, y)
    .scale(radius / SHAPE_RADIUS);
  pdf.path(shape).lineWidth(2.5).lineJoin('round').fillAndStroke(colour, COLOURS.white);
  pdf.restore();
}
