import { colours, tones } from './theme';

// Shapes are SVG paths in relative commands about the pin's centre, so that one path can hold
// thousands. A sign inside a shape is an open line, which the outline's colour draws.

const disc = (x, y, radius) =>
  `m${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0z`;

const look = (shape, fill, more) => ({
  shape,
  paint: {
    fill,
    stroke: colours.surface,
    strokeWidth: 2,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
    ...more,
  },
});

/** From the bottom of the pile to the top: work that is still to do lies over finished work. */
export const pinLooks = {
  finished: look('m-11-11h22v22h-22zm16.5 7l-7 8l-4-4', tones.success.main),
  open: look(disc(0, 0, 12), tones.neutral.main),
  before_taken: look('m0-16l15 26h-30z', tones.warning.main),
  unsaved: look(`${disc(0, 0, 13)}m7 0h12m-6-6v12`, colours.primary),
};

/** Small badges on a pin's shoulders. */
export const pinMarkLooks = {
  unsynced: look(`${disc(11, -11, 7)}m7 3.5v-7l-3 3m3-3l3 3`, colours.primary, {
    strokeWidth: 1.5,
  }),
  attention: look(`${disc(-11, -11, 7)}m7-3.5v3.5m0 3v.5`, tones.danger.main, {
    strokeWidth: 1.75,
  }),
};

export const pinMarks = {
  unsynced: (pin) => pin.syncState === 'local' || pin.syncState === 'failed',
  attention: (pin) => Boolean(pin.sentBack || pin.pinNeedsCheck) || pin.syncState === 'failed',
};
