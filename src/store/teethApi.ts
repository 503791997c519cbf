import { getToothRecord, listLostToothRecords } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';
import type { Tooth } from '@/domain/tooth';
import type { LostToothRecord, ToothRecord } from '@/domain/toothRecord';

import { api, getTeethTag, toQueryFn } from './api';
import { addEarlierTeeth, type AddEarlierTeethInput } from './mutations/addEarlierTeeth';
import { moveToothRecord } from './mutations/moveToothRecord';
import { removePhoto, type RemovePhotoInput } from './mutations/removePhoto';
import { saveTooth, type SaveToothInput, type SaveToothResult } from './mutations/saveTooth';
import { undoTooth } from './mutations/undoTooth';

export const teethApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeeth: build.query<Tooth[], string>({
      queryFn: toQueryFn(({ database }, childId: string) =>
        database.read((session) => listTeeth(session, childId)),
      ),
      providesTags: (_teeth, _error, childId) => [getTeethTag(childId)],
    }),
    getLostToothRecords: build.query<LostToothRecord[], string>({
      queryFn: toQueryFn(({ database }, childId: string) =>
        database.read((session) => listLostToothRecords(session, childId)),
      ),
      providesTags: (_records, _error, childId) => [getTeethTag(childId)],
    }),
    getToothRecord: build.query<ToothRecord, string>({
      queryFn: toQueryFn(({ database }, toothId: string) =>
        database.read((session) => getToothRecord(session, toothId)),
      ),
      providesTags: (record) => [getTeethTag(record?.tooth.childId), 'Children'],
    }),
    saveTooth: build.mutation<SaveToothResult, SaveToothInput>({
      queryFn: toQueryFn(saveTooth),
      invalidatesTags: (result) => (result ? [getTeethTag(result.childId)] : []),
    }),
    undoTooth: build.mutation<void, Tooth>({
      queryFn: toQueryFn(undoTooth),
      invalidatesTags: (_result, _error, tooth) => [getTeethTag(tooth.childId)],
    }),
    removePhoto: build.mutation<void, RemovePhotoInput>({
      queryFn: toQueryFn(removePhoto),
      invalidatesTags: (_result, _error, { tooth }) => [getTeethTag(tooth.childId)],
    }),
    addEarlierTeeth: build.mutation<void, AddEarlierTeethInput>({
      queryFn: toQueryFn(addEarlierTeeth),
      invalidatesTags: (_result, _error, { childId }) => [getTeethTag(childId)],
    }),
    moveToothRecord: build.mutation({
      queryFn: toQueryFn(moveToothRecord),
      invalidatesTags: ['Teeth'],
    }),
  }),
});

export const {
  useGetTeethQuery,
  useGetLostToothRecordsQuery,
  useGetToothRecordQuery,
  useSaveToothMutation,
  useUndoToothMutation,
  useRemovePhotoMutation,
  useAddEarlierTeethMutation,
  useMoveToothRecordMutation,
} = teethApi;
