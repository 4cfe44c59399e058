import { mixed, object } from 'yup';
import { between, choice, fraction, text, uuid, wholeNumber } from './fields.js';
import { LIMITS } from './limits.js';
import { ELEMENTS, ENTRY_TYPES, FIRE_RATINGS } from './vocabulary.js';

const RATING_MESSAGE = 'Choose 30, 60, 90 or 120';

export const DEFAULT_DETAILS = { type: 'penetration', element: 'wall', fireRatingMin: 60 };

export const entryDetailsSchema = object({
  type: choice(ENTRY_TYPES).required('Choose a type'),
  element: choice(ELEMENTS).required('Choose an element'),
  fireRatingMin: wholeNumber(RATING_MESSAGE, (n) => FIRE_RATINGS.includes(n), 'min').required(
    RATING_MESSAGE,
  ),
  material: text(200),
  sizeMm: wholeNumber('Enter a whole number from 1 to 5000', between(1, 5000), 'mm'),
  product: text(200),
  note: text(1000),
});

export const pinSchema = object({
  floorPlanId: uuid().required('Choose a floor plan'),
  x: fraction().required('Place the pin on the plan'),
  y: fraction().required('Place the pin on the plan'),
  planRevision: wholeNumber('Use the number of a revision', between(1, 1_000_000)),
});

export const entrySchema = pinSchema.concat(entryDetailsSchema);

export const DETAIL_FIELDS = Object.keys(entryDetailsSchema.fields);
export const PIN_FIELDS = Object.keys(pinSchema.fields);

const isFraction = (value) => typeof value === 'number' && value >= 0 && value <= 1;
const isPoint = (point) => Array.isArray(point) && point.length === 2 && point.every(isFraction);
const isStroke = (stroke) =>
  typeof stroke?.colour === 'string' &&
  /^#[0-9a-f]{6}$/i.test(stroke.colour) &&
  Array.isArray(stroke.points) &&
  stroke.points.length > 0 &&
  stroke.points.every(isPoint) &&
  Object.keys(stroke).length === 2;

/** A stroke's width, as a fraction of the photo's longest side. */
export const STROKE_WIDTH = 0.008;

/** Marks are strokes `{ colour, points: [[x, y], …] }`, in fractions of the photo's size. */
export const marksSchema = object({
  marks: mixed()
    .required('Give the list of strokes')
    .test('form', 'Each stroke needs a colour and points from 0 to 1', (marks) => {
      return Array.isArray(marks) && marks.every(isStroke);
    })
    .test(
      'size',
      `Use at most ${LIMITS.strokesPerPhoto} strokes and ${LIMITS.pointsPerPhoto} points`,
      (marks) =>
        !Array.isArray(marks) ||
        (marks.length <= LIMITS.strokesPerPhoto &&
          marks.reduce((sum, stroke) => sum + (stroke?.points?.length ?? 0), 0) <=
            LIMITS.pointsPerPhoto),
    ),
});

export const reasonSchema = object({ reason: text(1000).required('Give a reason') });

export const commentSchema = object({ comment: text(1000).required('Enter a comment') });
