import { listChildren } from '@/db/childRepository';
import type { Session } from '@/db/database';
import { listGifts } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';
import type { Child } from '@/domain/child';
import type { FairyGift } from '@/domain/gift';
import { listLostTeeth, type LostTooth } from '@/domain/tooth';

import { api, toQueryFn } from './api';

interface GiftHistory {
  /** The gifts for the latest earlier tooth that has any. */
  previousGifts: FairyGift[];
  ordinal: number;
  /** What each sibling got for the tooth with the same `ordinal`. */
  siblings: { child: Child; gifts: FairyGift[] }[];
}

/** `tooth` holds the form's `lostDate`, which may not have been saved yet. */
async function getGiftHistory(session: Session, tooth: LostTooth): Promise<GiftHistory> {
  const otherTeeth = (await listTeeth(session, tooth.childId)).filter(({ id }) => id !== tooth.id);
  const lostTeeth = listLostTeeth([...otherTeeth, tooth]);
  const toothIndex = lostTeeth.indexOf(tooth);

  const earlierIds = lostTeeth.slice(0, toothIndex).map(({ id }) => id);
  const earlierGifts = await listGifts(session, earlierIds);
  const previousId = earlierIds.findLast((id) => earlierGifts.some((gift) => gift.toothId === id));

  const siblings: GiftHistory['siblings'] = [];
  for (const child of await listChildren(session)) {
    if (child.id === tooth.childId) continue;
    const siblingTooth = listLostTeeth(await listTeeth(session, child.id))[toothIndex];
    const gifts = siblingTooth ? await listGifts(session, [siblingTooth.id]) : [];
    if (gifts.length > 0) siblings.push({ child, gifts });
  }

  return {
    previousGifts: earlierGifts.filter((gift) => gift.toothId === previousId),
    ordinal: toothIndex + 1,
    siblings,
  };
}

export const { useGetGiftHistoryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getGiftHistory: build.query({
      queryFn: toQueryFn(({ database }, tooth: LostTooth) =>
        database.read((session) => getGiftHistory(session, tooth)),
      ),
      // It depends on every child's teeth, so it is read again each time it is shown.
      keepUnusedDataFor: 0,
    }),
  }),
});
