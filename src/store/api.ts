import {
  type BaseQueryApi,
  createApi,
  fakeBaseQuery,
  type QueryReturnValue,
} from '@reduxjs/toolkit/query/react';

import { type ErrorDetails, toErrorDetails } from '@/domain/errors';

import type { SliceState, StoreContext, StoreDependencies } from './storeContext';

/** `Teeth` has a child's id, and covers that child's teeth, photos, gifts and keepsakes. */
export const TAG_TYPES = ['Children', 'Teeth', 'ToothDraft'] as const;

/** Each `…Api.ts` file injects its endpoints here. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  tagTypes: TAG_TYPES,
  // The default would hold every invalidation back while a purchase or a print job is pending.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function getTeethTag(childId: string | undefined) {
  return { type: 'Teeth', id: childId } as const;
}

type QueryFn<Result, Input> = (
  input: Input,
  queryApi: BaseQueryApi,
) => Promise<QueryReturnValue<Result, ErrorDetails, undefined>>;

/** Adapts `operation` to RTK Query. Whatever it throws reaches the screen as `ErrorDetails`. */
export function toQueryFn<Result, Input = void>(
  operation: (context: StoreContext, input: Input) => Promise<Result>,
): QueryFn<NoInfer<Result>, NoInfer<Input>> {
  return async (input, { extra, dispatch, getState, endpoint }) => {
    const context = {
      ...(extra as StoreDependencies),
      dispatch,
      getState: getState as () => SliceState,
    };
    try {
      // RTK Query rejects `undefined` as data, which is what a `void` operation returns.
      return { data: ((await operation(context, input)) ?? null) as Result };
    } catch (error) {
      const details = toErrorDetails(error);
      if (details.code === 'unexpected') console.warn(`Endpoint ${endpoint} failed`, error);
      return { error: details };
    }
  };
}
