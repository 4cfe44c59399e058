import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

/** Android also says "denied" once an "only this time" has run out, but then it asks again. */
export async function isCameraDenied() {
  const { granted, canAskAgain } = await getCameraPermissionsAsync();
  return !granted && !canAskAgain;
}

export async function askForCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  return granted;
}

export const openCameraSettings = () => Linking.openSettings();
