import { listChildren } from '@/db/childRepository';
import type { Session } from '@/db/database';
import { listPhotos } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';
import { findActiveChild } from '@/domain/child';
import { listLostTeeth } from '@/domain/tooth';

import type { WidgetJournal } from './buildWidgetState';

/** Returns null when there is no child. */
export async function findWidgetJournal(
  session: Session,
  activeChildId: string | null,
): Promise<WidgetJournal | null> {
  const child = findActiveChild(await listChildren(session), activeChildId);
  if (!child) return null;
  const teeth = await listTeeth(session, child.id);
  const lastLostTooth = listLostTeeth(teeth).at(-1);
  const [photo = null] = lastLostTooth ? await listPhotos(session, [lastLostTooth.id]) : [];
  return { child, teeth, photo };
}
