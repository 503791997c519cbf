import { updateSettings } from '@/db/settingsRepository';
import { listTeeth } from '@/db/toothRepository';
import type { CalendarDate } from '@/domain/calendarDate';
import { AVATAR_COLOURS } from '@/domain/child';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { EMPTY_GIFT_FIELDS, type GiftFields } from '@/domain/gift';
import type { PhotoFields } from '@/domain/photo';
import { INITIAL_TOOTH_FIELDS, type ToothFields, type ToothState } from '@/domain/tooth';
import type { ToothPosition } from '@/domain/toothPositions';
import { createDraftPhoto } from '@/photos/createDraftPhoto';
import { addChild } from '@/store/mutations/childMutations';
import { saveTooth } from '@/store/mutations/saveTooth';
import type { StoreContext } from '@/store/storeContext';
import { writeWithSettings } from '@/store/writeWithSettings';

/** The tooth's state follows from the dates that are given. */
export interface ToothSeed extends Partial<Omit<ToothFields, 'state'>> {
  photoCount?: number;
  gifts?: (Pick<GiftFields, 'type'> & Partial<GiftFields>)[];
}

export interface ChildSeed {
  name: string;
  birthDate: CalendarDate;
  colour?: string;
  teeth?: Partial<Record<ToothPosition, ToothSeed>>;
}

/** Returns the URI of a new image in the cache directory. */
type ImageFactory = () => Promise<string>;

/** Adds `seeds` through the app's own mutations, whatever the tier, and activates the first child. */
export async function seedChildren(
  storeContext: StoreContext,
  seeds: readonly ChildSeed[],
  createImage: ImageFactory,
): Promise<void> {
  const entitlement = { ...FREE_ENTITLEMENT, isPlus: true };
  const context = {
    ...storeContext,
    getState: () => ({ ...storeContext.getState(), entitlement }),
  };
  let activeChildId: string | null = null;

  for (const { teeth: toothSeeds = {}, colour = AVATAR_COLOURS[0].value, ...profile } of seeds) {
    const child = await addChild(context, { ...profile, colour });
    activeChildId ??= child.id;
    for (const tooth of await context.database.read((session) => listTeeth(session, child.id))) {
      const toothSeed = toothSeeds[tooth.position];
      if (toothSeed) await seedTooth(context, tooth.id, toothSeed, createImage);
    }
  }
  await writeWithSettings(context, (session) => updateSettings(session, { activeChildId }));
}

async function seedTooth(
  context: StoreContext,
  toothId: string,
  { photoCount = 0, gifts = [], ...fields }: ToothSeed,
  createImage: ImageFactory,
): Promise<void> {
  const photos: PhotoFields[] = [];
  while (photos.length < photoCount) {
    const sourceUri = await createImage();
    photos.push(await createDraftPhoto(context.database, context.services, { toothId, sourceUri }));
  }

  const saveState = (state: ToothState) =>
    saveTooth(context, {
      toothId,
      fields: { ...INITIAL_TOOTH_FIELDS, ...fields, state },
      photos,
      gifts: gifts.map((gift) => ({ ...EMPTY_GIFT_FIELDS, ...gift })),
    });
  await saveState(fields.lostDate ? 'lost' : 'loose');
  if (fields.adultEruptedDate) await saveState('adultErupted');
}
