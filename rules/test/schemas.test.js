import assert from 'node:assert/strict';
import test from 'node:test';
import { roleErrors, signInSchema } from '../accountSchemas.js';
import { entrySchema, marksSchema } from '../entrySchemas.js';
import { buildingSchema, projectSchema } from '../officeSchemas.js';
import { serverAddressSchema } from '../serverAddress.js';
import { validate } from '../validate.js';

/** The tidied value of one field, or its message. */
function read(schema, name, typed) {
  const { value, errors } = validate(schema, { [name]: typed }, { partial: true });
  return errors ? { error: errors[name] } : value[name];
}

const RATING = { error: 'Choose 30, 60, 90 or 120' };
const SIZE = { error: 'Enter a whole number from 1 to 5000' };
const POSTCODE = { error: 'Enter a postcode of 1 to 10 characters' };
const DATE = { error: 'Enter a real date as YYYY-MM-DD' };
const NO_TLS = { error: 'Use an https:// address, so that photos and passwords travel encrypted' };

const CASES = [
  [
    entrySchema,
    'fireRatingMin',
    [
      [45, RATING],
      ['45', RATING],
      ['', RATING],
      [' 90 min', 90],
      [120, 120],
    ],
  ],
  [
    entrySchema,
    'sizeMm',
    [
      [0, SIZE],
      [1, 1],
      ['5000', 5000],
      [5001, SIZE],
      [' 110 ', 110],
      ['110mm', 110],
      ['１１０', 110],
      ['', null],
    ],
  ],
  [
    entrySchema,
    'sizeMm',
    [
      ['1 10', SIZE],
      ['1.000', SIZE],
      ['1,5', SIZE],
      [1.5, SIZE],
      ['1e2', SIZE],
      [[110], SIZE],
    ],
  ],
  [
    entrySchema,
    'x',
    [
      [-0.2, 0],
      [1.7, 1],
      [0.25, 0.25],
      ['left', { error: 'Use a number from 0 to 1' }],
    ],
  ],
  [
    entrySchema,
    'note',
    [
      ['🔥'.repeat(1000), '🔥'.repeat(1000)],
      ['a'.repeat(1001), { error: 'Use at most 1000 characters' }],
    ],
  ],
  [
    entrySchema,
    'note',
    [
      [' Łódź\r\nΕλλάδα ', 'Łódź\nΕλλάδα'],
      ['e\u0301', 'é'],
      ['a\0b', { error: 'Remove the hidden control character' }],
    ],
  ],
  [
    buildingSchema,
    'postcode',
    [
      [' ', POSTCODE],
      ['1', '1'],
      ['0123456789', '0123456789'],
      ['01234567890', POSTCODE],
    ],
  ],
  [
    projectSchema,
    'plannedDate',
    [
      ['2028-02-29', '2028-02-29'],
      ['2027-02-29', DATE],
      ['01/02/2027', DATE],
      ['', null],
    ],
  ],
  [signInSchema, 'email', [[' Planner@Example.COM ', 'planner@example.com']]],
  [signInSchema, 'password', [[' two words ', ' two words ']]],
  [
    serverAddressSchema,
    'origin',
    [
      [' Field.Example.com/projects ', 'https://field.example.com'],
      ['https://a.example:443', 'https://a.example'],
    ],
  ],
  [
    serverAddressSchema,
    'origin',
    [
      ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
      ['http://a.example', NO_TLS],
      ['http://127.0.0.1.example', NO_TLS],
    ],
  ],
];

for (const [schema, name, pairs] of CASES) {
  for (const [typed, expected] of pairs) {
    test(`${name} given as ${JSON.stringify(typed).slice(0, 30)}`, () => {
      assert.deepEqual(read(schema, name, typed), expected);
    });
  }
}

test('unknown keys are dropped, and an absent required field is named', () => {
  const partial = validate(entrySchema, { constructor: 1, note: 'a' }, { partial: true });
  assert.deepEqual(partial, { value: { note: 'a' } });
  assert.deepEqual(Object.keys(validate(signInSchema, null).errors), ['email', 'password']);
});

test('a stroke stays inside its photo', () => {
  const stroke = (point) => [{ colour: '#FF0000', points: [point] }];
  assert.deepEqual(read(marksSchema, 'marks', stroke([0, 1])), stroke([0, 1]));
  assert.match(read(marksSchema, 'marks', stroke([0, 1.1])).error, /points from 0 to 1/);
});

test('only a client has an organisation, and only a planner is an admin', () => {
  assert.deepEqual(roleErrors({ role: 'planner', isAdmin: true }), {});
  assert.deepEqual(Object.keys(roleErrors({ role: 'client', isAdmin: true })), [
    'organisationId',
    'isAdmin',
  ]);
  assert.deepEqual(Object.keys(roleErrors({ role: 'technician', organisationId: 'o' })), [
    'organisationId',
  ]);
});
