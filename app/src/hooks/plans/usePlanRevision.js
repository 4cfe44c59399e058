import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';
import { checkPlanSize, pickPlanFiles } from './planUpload';
import { useFloorPlanRepository } from './useFloorPlans';

/** A plan with its pins and its drawings, and a revised drawing that is `pending` until applied. */
export function usePlanRevision(floorPlanId) {
  const { t } = useTranslation('plan');
  const plans = useFloorPlanRepository();
  const [pending, setPending] = useState(null);
  const [progress, setProgress] = useState(undefined);

  const query = useLiveQuery(['planRevisions', floorPlanId], async () => {
    const reads = [plans.get, plans.pins, plans.revisions].map((read) => read(floorPlanId));
    const [plan, pins, revisions] = await Promise.all(reads);
    return { plan, pins, revisions };
  });

  const upload = useMutation({
    async mutationFn() {
      const [file] = await pickPlanFiles();
      if (!file) return;
      checkPlanSize(file);
      setProgress(0);
      setPending(await plans.uploadRevision(floorPlanId, file, { onProgress: setProgress }));
    },
    onSettled: () => setProgress(undefined),
  });

  const apply = useAction(() => plans.applyRevision(floorPlanId, pending.revision), {
    success: t('revise.applied'),
  });

  return {
    query,
    pending,
    progress,
    uploadError: upload.error,
    isApplying: apply.isPending,
    choose: () => upload.mutate(),
    discard: () => setPending(null),
    async apply() {
      if (await apply.run()) setPending(null);
    },
  };
}
