import { updateSettings } from '@/db/settingsRepository';
import { getTooth } from '@/db/toothRepository';

import { api, toQueryFn } from './api';
import type { StoreContext } from './storeContext';
import { writeWithSettings } from './writeWithSettings';

function activateChildOfTooth(context: StoreContext, toothId: string): Promise<void> {
  return writeWithSettings(context, async (session) => {
    const { childId } = await getTooth(session, toothId);
    await updateSettings(session, { activeChildId: childId });
  });
}

const remindersApi = api.injectEndpoints({
  endpoints: (build) => ({
    activateChildOfTooth: build.mutation({ queryFn: toQueryFn(activateChildOfTooth) }),
  }),
});

export const { useActivateChildOfToothMutation } = remindersApi;
