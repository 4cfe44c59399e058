import { useQuery } from '@tanstack/react-query';
import { isCameraDenied, openCameraSettings } from '../../repositories/draftRepository';

/**
 * Whether the camera is denied, asked again when the person returns from the settings.
 * `openSettings` is null in a browser.
 */
export function useCameraAccess(problem) {
  const { data: isBlocked } = useQuery({
    queryKey: ['cameraDenied', problem?.error.name],
    queryFn: isCameraDenied,
    refetchOnWindowFocus: 'always',
  });
  const wasRefused = problem?.error.name === 'CameraDeniedError';
  return { isDenied: Boolean(isBlocked) || wasRefused, openSettings: openCameraSettings };
}
