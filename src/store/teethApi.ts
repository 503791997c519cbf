import { getToothRecord, listLostToothRecords } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';

import { api, getTeethTag, toQueryFn } from './api';
import { addEarlierTeeth } from './mutations/addEarlierTeeth';
import { moveToothRecord } from './mutations/moveToothRecord';
import { removePhoto } from './mutations/removePhoto';
import { saveTooth } from './mutations/saveTooth';
import { undoTooth } from './mutations/undoTooth';

export const teethApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeeth: build.query({
      queryFn: toQueryFn(({ database }, childId: string) =>
        database.read((session) => listTeeth(session, childId)),
      ),
      providesTags: (_teeth, _error, childId) => [getTeethTag(childId)],
    }),
    getLostToothRecords: build.query({
      queryFn: toQueryFn(({ database }, childId: string) =>
        database.read((session) => listLostToothRecords(session, childId)),
      ),
      providesTags: (_records, _error, childId) => [getTeethTag(childId)],
    }),
    getToothRecord: build.query({
      queryFn: toQueryFn(({ database }, toothId: string) =>
        database.read((session) => getToothRecord(session, toothId)),
      ),
      providesTags: (record) => [getTeethTag(record?.tooth.childId), 'Children'],
    }),
    saveTooth: build.mutation({
      queryFn: toQueryFn(saveTooth),
      invalidatesTags: (result) => (result ? [getTeethTag(result.childId)] : []),
    }),
    undoTooth: build.mutation({
      queryFn: toQueryFn(undoTooth),
      invalidatesTags: (_result, _error, tooth) => [getTeethTag(tooth.childId)],
    }),
    removePhoto: build.mutation({
      queryFn: toQueryFn(removePhoto),
      invalidatesTags: (_result, _error, { tooth }) => [getTeethTag(tooth.childId)],
    }),
    addEarlierTeeth: build.mutation({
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
