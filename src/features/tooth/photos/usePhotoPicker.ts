import { useEffect, useEffectEvent, useState } from 'react';

import { usePaywall } from '@/components/plus/usePaywall';
import { useAsyncAction } from '@/components/useAsyncAction';
import { canAddPhoto } from '@/domain/tierLimits';
import type { ImageSource } from '@/services/imagePicker';
import { useServices } from '@/services/services';
import { useCreateDraftPhotoMutation } from '@/store/draftApi';
import { useAppSelector } from '@/store/hooks';
import { selectTier } from '@/store/selectors';

import type { ToothFormState } from '../useToothForm';

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

interface PhotoPickerOptions {
  form: ToothFormState;
  toothId: string;
  /** Images that were picked while the app was destroyed. They are added on mount. */
  pendingImageUris: string[];
  persistDraft: () => Promise<void>;
}

/** Adds images from the camera or the library to the form. */
export function usePhotoPicker({
  form,
  toothId,
  pendingImageUris,
  persistDraft,
}: PhotoPickerOptions) {
  const { imagePicker } = useServices();
  const tier = useAppSelector(selectTier);
  const openPaywall = usePaywall();
  const [createDraftPhoto] = useCreateDraftPhotoMutation();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const addAction = useAsyncAction(async (getImageUris: () => Promise<string[]>) => {
    for (const sourceUri of await getImageUris()) {
      const photo = await createDraftPhoto({ toothId, sourceUri }).unwrap();
      form.setValue('photos', [...form.getValues('photos'), photo]);
      await persistDraft();
    }
  });

  async function pickImages(source: ImageSource, allowsMultiple: boolean): Promise<string[]> {
    // Android may destroy the app as soon as the picker opens.
    await persistDraft();
    const result = await imagePicker.pickImages(source, { allowsMultiple });
    setIsCameraDenied(result.status === 'denied');
    return result.status === 'picked' ? result.uris : [];
  }

  function addPhoto(source: ImageSource) {
    const openPicker = (allowsMultiple: boolean) =>
      addAction.run(() => pickImages(source, allowsMultiple));
    if (canAddPhoto(tier, form.getValues('photos').length)) void openPicker(tier.isPlus);
    else openPaywall('addPhoto', () => openPicker(true));
  }

  const addPendingImages = useEffectEvent(() => {
    if (pendingImageUris.length > 0) void addAction.run(async () => pendingImageUris);
  });

  useEffect(() => addPendingImages(), []);

  return {
    addPhoto,
    isCameraDenied,
    isBusy: addAction.isRunning,
    errorMessage: addAction.errorMessage,
  };
}
