import * as pinDrawing from '../../src/utils/pinDrawing';
import * as viewport from '../../src/utils/viewport';

// A browser and Jest run worklets as plain functions. On a tablet, one can call only the worklets
// that it captured where it was defined, and a call to anything else crashes the app.
function expectToRunOnUiThread(worklet) {
  expect(worklet.__workletHash).toEqual(expect.any(Number));
  for (const [name, captured] of Object.entries(worklet.__closure)) {
    expect([name, captured]).not.toEqual([name, undefined]);
    if (typeof captured === 'function') expectToRunOnUiThread(captured);
  }
}

test.each(Object.entries({ ...viewport, ...pinDrawing }))(
  '%s can run on the UI thread',
  (_, worklet) => {
    expectToRunOnUiThread(worklet);
  },
);
