import { listChildren } from '@/db/childRepository';

import { api, toQueryFn } from './api';
import { addChild, editChild, removeChild } from './mutations/childMutations';

export const childrenApi = api.injectEndpoints({
  endpoints: (build) => ({
    getChildren: build.query({
      queryFn: toQueryFn(({ database }, _input: void) => database.read(listChildren)),
      providesTags: ['Children'],
    }),
    addChild: build.mutation({ queryFn: toQueryFn(addChild), invalidatesTags: ['Children'] }),
    editChild: build.mutation({ queryFn: toQueryFn(editChild), invalidatesTags: ['Children'] }),
    removeChild: build.mutation({ queryFn: toQueryFn(removeChild), invalidatesTags: ['Children'] }),
  }),
});

export const { useAddChildMutation, useEditChildMutation, useRemoveChildMutation } = childrenApi;
