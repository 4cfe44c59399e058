// expo-image-picker answers "granted" in every browser, so ask the browser itself.
export async function isCameraDenied() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'denied';
}

export const askForCamera = async () => !(await isCameraDenied());

/** A page cannot open the browser's settings, so the form says how to reach them. */
export const openCameraSettings = null;
