import { randomUUID } from 'expo-crypto';
import { originals } from './originals';
import { pendingPicture, pickPicture } from './picker.js';
import { preparePhoto } from './preparePhoto.js';

/** All that an entry draft needs of the device to get a photo. */
export const camera = { newId: randomUUID, pickPicture, pendingPicture, originals, preparePhoto };
