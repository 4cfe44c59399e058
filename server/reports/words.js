/** The printed word for each value of the spec's lists. */
export const WORDS = {
  draft: 'Draft',
  assigned: 'Assigned',
  in_progress: 'In progress',
  done: 'Done',
  open: 'Open',
  before_taken: 'Before taken',
  finished: 'Finished',
  penetration: 'Penetration seal',
  modification: 'Modification',
  other: 'Other',
  wall: 'Wall',
  floor: 'Floor',
  ceiling: 'Ceiling',
  before: 'Before',
  after: 'After',
  camera: 'Camera',
  library: 'Photo library',
};

/** Writes a time as `2027-01-31 09:30` in `timeZone`: unambiguous, and a date to a spreadsheet. */
export function timeWriter(timeZone) {
  // Swedish is the locale whose short form is ISO 8601.
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instant) => (instant ? format.format(new Date(instant)) : null);
}
