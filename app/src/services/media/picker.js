import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { askForCamera } from './cameraAccess';
import { CameraDeniedError, UnreadablePictureError } from './photoErrors.js';

// At quality 1 the picker hands over the file untouched, with its capture time.
const UNTOUCHED = { mediaTypes: ['images'], quality: 1 };

const assetOf = (result) => result?.assets?.[0] ?? null;

async function launchCamera() {
  if (!(await askForCamera())) throw new CameraDeniedError();
  return launchCameraAsync({ ...UNTOUCHED, cameraType: 'back' });
}

/** Opens the camera or the library. Gives null if the person cancels. */
export async function pickPicture(source) {
  try {
    return assetOf(
      await (source === 'camera' ? launchCamera() : launchImageLibraryAsync(UNTOUCHED)),
    );
  } catch (error) {
    // Below Android 10 the camera also asks for storage access.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new CameraDeniedError();
    // The web picker's refusal has no code.
    if (error.message.startsWith('Unsupported file type')) throw new UnreadablePictureError(error);
    throw error;
  }
}

/** The picture that Android kept after closing the app behind the camera, or null. */
export const pendingPicture = async () => assetOf(await getPendingResultAsync());
