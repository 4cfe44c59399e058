import { floorPlanSchema } from '@bmf/rules/officeSchemas';
import { validate } from '@bmf/rules/validate';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { errorMessage } from '../../utils/errors';
import { floorLabelFrom, inFloorOrder } from '../../utils/planFiles';
import { showError } from '../../utils/toast';
import { checkPlanSize, pickPlanFiles } from './planUpload';
import { useFloorPlanRepository } from './useFloorPlans';

/**
 * A batch of drawings on its way up. Each row is `{ id, file, floorLabel }`, with `progress` while
 * it is sent, and then its `plan`, its `labelError` or its `error`. One failure stops no other row.
 */
export function usePlanUploads(buildingId) {
  const plans = useFloorPlanRepository();
  const queryClient = useQueryClient();
  const [rows, setRows] = useState([]);
  const [isSending, setSending] = useState(false);
  const batch = useRef(null);
  const update = (id, changes) =>
    setRows((last) => last.map((row) => (row.id === id ? { ...row, ...changes } : row)));

  async function pick() {
    const files = await pickPlanFiles({ multiple: true });
    const toRow = (file) => ({ id: randomUUID(), file, floorLabel: floorLabelFrom(file.name) });
    setRows(inFloorOrder(files.map(toRow)));
  }

  async function sendRow({ id, file, floorLabel }, signal) {
    const { value, errors } = validate(floorPlanSchema, { buildingId, floorLabel });
    update(id, { error: undefined, labelError: errors?.floorLabel });
    if (errors) return;
    try {
      checkPlanSize(file);
      const onProgress = (progress) => update(id, { progress });
      onProgress(0);
      update(id, { plan: await plans.upload(value, file, { onProgress, signal }) });
    } catch (error) {
      update(id, { error: errorMessage(error) });
    } finally {
      update(id, { progress: undefined });
      queryClient.invalidateQueries();
    }
  }

  async function send() {
    if (batch.current) return;
    batch.current = new AbortController();
    const { signal } = batch.current;
    setSending(true);
    // The server draws one sheet at a time, so sending them together would gain nothing.
    for (const row of rows) if (!row.plan && !signal.aborted) await sendRow(row, signal);
    batch.current = null;
    setSending(false);
  }

  return {
    rows,
    isSending,
    send,
    pick: () => pick().catch(showError),
    relabel: (id, floorLabel) => update(id, { floorLabel, labelError: undefined }),
    drop: (id) => setRows((last) => last.filter((row) => row.id !== id)),
    close() {
      batch.current?.abort();
      setRows([]);
    },
  };
}
