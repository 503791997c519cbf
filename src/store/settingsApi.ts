import { listChildren } from '@/db/childRepository';
import { getSettings, updateSettings } from '@/db/settingsRepository';
import { AppError } from '@/domain/errors';
import type { Settings } from '@/domain/settings';
import { canChooseFreeChild } from '@/domain/tierLimits';

import { api, toQueryFn } from './api';
import type { StoreContext } from './storeContext';
import { getCurrentTier } from './tierGuards';
import { writeWithSettings } from './writeWithSettings';

export type SettingsChanges = Partial<Omit<Settings, 'freeChildId'>>;

function changeSettings(context: StoreContext, changes: SettingsChanges): Promise<void> {
  return writeWithSettings(context, (session) => updateSettings(session, changes));
}

function chooseFreeChild(context: StoreContext, childId: string): Promise<void> {
  return writeWithSettings(context, async (session) => {
    const { freeChildId } = await getSettings(session);
    const children = await listChildren(session);
    if (!canChooseFreeChild({ ...getCurrentTier(context), freeChildId }, children.length)) {
      throw new AppError({ code: 'plusRequired' });
    }
    await updateSettings(session, { freeChildId: childId });
  });
}

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeSettings: build.mutation({ queryFn: toQueryFn(changeSettings) }),
    chooseFreeChild: build.mutation({ queryFn: toQueryFn(chooseFreeChild) }),
  }),
});

export const { useChangeSettingsMutation, useChooseFreeChildMutation } = settingsApi;
