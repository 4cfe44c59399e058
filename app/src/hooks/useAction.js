import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTablet } from '../context/TabletContext';
import { showError, showSuccess } from '../utils/toast';

/**
 * A write, after which the screens show its result. `run` is for a button: a failure becomes a
 * toast, and it resolves to whether it worked. `submit` is for a Form, and throws.
 */
export function useAction(write, { success } = {}) {
  const queryClient = useQueryClient();
  const tablet = useTablet();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input) => write(input),
    onSuccess: () => success && showSuccess(success),
    // A tablet announces its own changes.
    onSettled: () => !tablet && queryClient.invalidateQueries(),
  });
  const run = (input) =>
    mutateAsync(input).then(
      () => true,
      (error) => {
        showError(error);
        return false;
      },
    );
  return { run, submit: (input) => mutateAsync(input), isPending };
}
