import { listLetterDocs } from '@/db/keepsakeRepository';
import {
  composeFirstPage,
  composeKeepsake,
  type DocumentContext,
} from '@/documents/composeKeepsake';
import type { ProgressOptions } from '@/documents/loadBookContent';
import { loadDocumentFonts } from '@/documents/loadDocumentFonts';
import type { Keepsake, Letter } from '@/domain/keepsake';
import type { KeepsakeDoc } from '@/domain/keepsakeDoc';
import type { Tooth } from '@/domain/tooth';

import { api, getTeethTag, toQueryFn } from './api';
import {
  outputKeepsake,
  type OutputKeepsakeInput,
  saveLetter,
} from './mutations/keepsakeMutations';
import { selectDeviceLocale } from './selectors';
import type { StoreContext } from './storeContext';

interface ComposeKeepsakeInput extends ProgressOptions {
  keepsake: Keepsake;
}

async function loadDocumentContext({ services, getState }: StoreContext): Promise<DocumentContext> {
  const fonts = await loadDocumentFonts(services.files);
  return { services, fonts, deviceLocale: selectDeviceLocale(getState()) };
}

export const keepsakesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLetterDocs: build.query<KeepsakeDoc[], Tooth>({
      queryFn: toQueryFn(({ database }, tooth: Tooth) =>
        database.read((session) => listLetterDocs(session, tooth.id)),
      ),
      providesTags: (_docs, _error, tooth) => [getTeethTag(tooth.childId)],
    }),
    getFirstPageHtml: build.query<string, Keepsake>({
      queryFn: toQueryFn(async (context, keepsake: Keepsake) =>
        composeFirstPage(await loadDocumentContext(context), keepsake),
      ),
      // Each result holds 600 KB of fonts.
      keepUnusedDataFor: 0,
    }),
    composeKeepsake: build.mutation<string | null, ComposeKeepsakeInput>({
      queryFn: toQueryFn(async (context, input: ComposeKeepsakeInput) =>
        composeKeepsake(await loadDocumentContext(context), input.keepsake, input),
      ),
    }),
    outputKeepsake: build.mutation<void, OutputKeepsakeInput>({
      queryFn: toQueryFn(outputKeepsake),
      invalidatesTags: (_result, _error, { keepsake }) => [getTeethTag(keepsake.child.id)],
    }),
    saveLetter: build.mutation<void, Letter>({
      queryFn: toQueryFn(saveLetter),
      invalidatesTags: (_result, _error, letter) => [getTeethTag(letter.child.id)],
    }),
  }),
});

export const {
  useGetLetterDocsQuery,
  useGetFirstPageHtmlQuery,
  useComposeKeepsakeMutation,
  useOutputKeepsakeMutation,
  useSaveLetterMutation,
} = keepsakesApi;
