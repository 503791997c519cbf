import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePaywall } from '@/components/plus/usePaywall';
import { useAsyncAction } from '@/components/useAsyncAction';
import { canAddPhoto } from '@/domain/tierLimits';
import type { ImageSource } from '@/services/imagePicker';
import { useServices } from '@/services/services';
import { draftApi, type InterruptedDraft } from '@/store/draftApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTier } from '@/store/selectors';

import type { ToothFormState } from '../useToothForm';

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

const { saveDraft, createDraftPhoto, discardDraft } = draftApi.endpoints;

/**
 * Adds picked images to the form. Android may destroy the app while a picker is open, so the form
 * is saved as a draft first. The draft and its unsaved photos are deleted when the form closes.
 */
export function usePhotoPicker(
  form: ToothFormState,
  toothId: string,
  draft: InterruptedDraft | null,
) {
  const { imagePicker } = useServices();
  const dispatch = useAppDispatch();
  const tier = useAppSelector(selectTier);
  const openPaywall = usePaywall();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const phaseRef = useRef<'editing' | 'picking' | 'closed'>('editing');

  const persistForm = () =>
    dispatch(saveDraft.initiate({ toothId, formValues: form.getValues() })).unwrap();

  const {
    run: addImages,
    isRunning,
    errorMessage,
  } = useAsyncAction(async (getImageUris: () => Promise<string[]>) => {
    for (const sourceUri of await getImageUris()) {
      const photo = await dispatch(createDraftPhoto.initiate({ toothId, sourceUri })).unwrap();
      if (phaseRef.current === 'closed') return dispatch(discardDraft.initiate(toothId));
      form.setValue('photos', [...form.getValues('photos'), photo]);
      await persistForm();
    }
  });

  async function pickImages(source: ImageSource, allowsMultiple: boolean): Promise<string[]> {
    await persistForm();
    phaseRef.current = 'picking';
    try {
      const result = await imagePicker.pickImages(source, { allowsMultiple });
      setIsCameraDenied(result.status === 'denied');
      return result.status === 'picked' ? result.uris : [];
    } finally {
      phaseRef.current = 'editing';
    }
  }

  function addPhoto(source: ImageSource) {
    if (canAddPhoto(tier, form.getValues('photos').length)) {
      void addImages(() => pickImages(source, tier.isPlus));
    } else openPaywall('addPhoto', () => addImages(() => pickImages(source, true)));
  }

  const addPendingImages = useEffectEvent(() => {
    if (draft) void addImages(async () => draft.pendingImageUris);
  });

  useEffect(() => {
    phaseRef.current = 'editing';
    addPendingImages();
    return () => {
      // An unmount while picking means that Android destroyed the activity, so the draft is kept.
      if (phaseRef.current !== 'picking') void dispatch(discardDraft.initiate(toothId));
      phaseRef.current = 'closed';
    };
  }, [dispatch, toothId]);

  return { addPhoto, isBusy: isRunning, isCameraDenied, errorMessage };
}
