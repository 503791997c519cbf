import { listDraftFileUris } from '@/db/fileRepository';
import {
  deleteToothDraft,
  findToothDraft,
  saveToothDraft,
  type ToothDraft,
} from '@/db/toothDraftRepository';
import { createDraftPhoto } from '@/photos/createDraftPhoto';
import { deleteUnreferencedFiles } from '@/photos/fileCleanup';

import { api, toQueryFn } from './api';
import type { StoreContext } from './storeContext';

export interface InterruptedDraft extends ToothDraft {
  /** The images that the camera or the library returned after the app was destroyed. */
  pendingImageUris: string[];
}

async function getInterruptedDraft({
  database,
  services,
}: StoreContext): Promise<InterruptedDraft | null> {
  const draft = await database.read(findToothDraft);
  if (!draft) return null;
  return { ...draft, pendingImageUris: await services.imagePicker.getPendingImageUris() };
}

/** Deletes the tooth's saved form values and every draft photo that was not saved. */
async function discardDraft({ database, services }: StoreContext, toothId: string): Promise<void> {
  const fileUris = await database.write(async (session) => {
    await deleteToothDraft(session, toothId);
    return listDraftFileUris(session, toothId);
  });
  await deleteUnreferencedFiles(database, services.files, fileUris);
}

export const draftApi = api.injectEndpoints({
  endpoints: (build) => ({
    // `saveDraft` does not invalidate it: a draft of the running app has not been interrupted.
    getInterruptedDraft: build.query({
      queryFn: toQueryFn(getInterruptedDraft),
      providesTags: ['ToothDraft'],
    }),
    saveDraft: build.mutation({
      queryFn: toQueryFn(({ database }, draft: ToothDraft) =>
        database.write((session) => saveToothDraft(session, draft)),
      ),
    }),
    createDraftPhoto: build.mutation({
      queryFn: toQueryFn(({ database, services }, input: { toothId: string; sourceUri: string }) =>
        createDraftPhoto(database, services, input),
      ),
    }),
    discardDraft: build.mutation({
      queryFn: toQueryFn(discardDraft),
      invalidatesTags: ['ToothDraft'],
    }),
  }),
});

export const { useGetInterruptedDraftQuery, useCreateDraftPhotoMutation } = draftApi;
