import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

/** A copy of the `entitlement` row. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementLoaded: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const { entitlementLoaded } = entitlementSlice.actions;
