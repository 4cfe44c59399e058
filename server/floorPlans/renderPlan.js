import { runInChild } from '../pictures/childProcess.js';
import { inDrawingLane } from '../pictures/lanes.js';

const DRAWER = new URL('./drawSheet.js', import.meta.url);

export const renderPlan = ({ path, kind }) =>
  inDrawingLane(() => runInChild(DRAWER, 'drawSheet', { path, kind }));
