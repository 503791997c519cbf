import { randomUUID } from 'expo-crypto';

import { deleteChild, insertChild, listChildren, updateChild } from '@/db/childRepository';
import { insertUnreferencedFiles, listOwnedFileUris } from '@/db/fileRepository';
import { getSettings, updateSettings } from '@/db/settingsRepository';
import { insertTeeth, listTeeth } from '@/db/toothRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import {
  type Child,
  type ChildProfile,
  normalizeName,
  validateBirthDate,
  validateName,
} from '@/domain/child';
import { AppError, assertValid } from '@/domain/errors';
import { canAddChild } from '@/domain/tierLimits';
import { INITIAL_TOOTH_FIELDS, type Tooth } from '@/domain/tooth';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import { deleteUnreferencedFiles } from '@/photos/fileCleanup';

import type { StoreContext } from '../storeContext';
import { getCurrentTier, getEditableChild } from '../tierGuards';
import { writeWithSettings } from '../writeWithSettings';

function toValidProfile(profile: ChildProfile, now: Date, teeth: readonly Tooth[]): ChildProfile {
  const { name, birthDate, colour } = profile;
  assertValid(validateName(name));
  assertValid(validateBirthDate(birthDate, toCalendarDate(now), teeth));
  return { name: normalizeName(name), birthDate, colour };
}

function createTeeth(child: Child): Tooth[] {
  return TOOTH_POSITIONS.map((position) => ({
    ...INITIAL_TOOTH_FIELDS,
    id: randomUUID(),
    childId: child.id,
    position,
    updatedAt: child.createdAt,
  }));
}

/** Adds the child with its 20 teeth and makes it the active child. */
export function addChild(context: StoreContext, profile: ChildProfile): Promise<Child> {
  const now = context.services.clock.getNow();
  return writeWithSettings(context, async (session) => {
    const siblings = await listChildren(session);
    if (!canAddChild(getCurrentTier(context), siblings.length)) {
      throw new AppError({ code: 'plusRequired' });
    }
    const child: Child = {
      ...toValidProfile(profile, now, []),
      id: randomUUID(),
      createdAt: now.toISOString(),
      sortOrder: (siblings.at(-1)?.sortOrder ?? -1) + 1,
    };
    await insertChild(session, child);
    await insertTeeth(session, createTeeth(child));
    await updateSettings(session, { activeChildId: child.id });
    return child;
  });
}

export function editChild(
  context: StoreContext,
  { childId, profile }: { childId: string; profile: ChildProfile },
): Promise<void> {
  const now = context.services.clock.getNow();
  return context.database.write(async (session) => {
    await getEditableChild(context, session, childId);
    const teeth = await listTeeth(session, childId);
    await updateChild(session, childId, toValidProfile(profile, now, teeth));
  });
}

/** Deletes the child's rows and files. It is allowed on every tier. */
export async function removeChild(context: StoreContext, childId: string): Promise<void> {
  const fileUris = await writeWithSettings(context, async (session) => {
    const ownedFileUris = await listOwnedFileUris(session, { childId });
    await insertUnreferencedFiles(session, ownedFileUris);
    await deleteChild(session, childId);
    const { activeChildId } = await getSettings(session);
    const [firstChild] = await listChildren(session);
    await updateSettings(session, { activeChildId: activeChildId ?? firstChild?.id ?? null });
    return ownedFileUris;
  });
  await deleteUnreferencedFiles(context.database, context.services.files, fileUris);
}
