import pLimit from 'p-limit';

/** sharp shares Node's four pool threads with file writes and sign-ins, so it gets only two. */
export const inPictureLane = pLimit(2);

/** Heavy photos have a lane of their own, so that a slow drawing never holds up a tablet's sync. */
export const inHeavyPhotoLane = pLimit(1);

/** A large sheet takes about 500 MB to draw. */
export const inDrawingLane = pLimit(1);
