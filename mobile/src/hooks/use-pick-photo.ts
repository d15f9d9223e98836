import { useRef } from 'react';
import { deleteEstimateDraft, saveEstimateDraft, type EstimateDraft } from '../database/estimate-drafts';
import type { PhotoResult, PhotoSource } from '../services/photo-picker';
import { useLocalWrite } from './use-local-write';
import { useServices } from './use-services';

/** Stores `draft` while the picker is open, because Android can destroy the app's activity then. */
export function usePickPhoto(): (source: PhotoSource, draft: EstimateDraft) => Promise<PhotoResult> {
  const { photoPicker } = useServices();
  const runWrite = useLocalWrite();
  const isPicking = useRef(false);

  return async (source, draft) => {
    if (isPicking.current) return { status: 'cancelled' };
    isPicking.current = true;
    await runWrite(({ database }) => saveEstimateDraft(database, draft));
    const result = await photoPicker.pickPhoto(source);
    await runWrite(({ database }) => deleteEstimateDraft(database));
    isPicking.current = false;
    return result;
  };
}
