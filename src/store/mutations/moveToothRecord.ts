import { deleteToothDraft } from '@/db/toothDraftRepository';
import { moveAttachments } from '@/db/toothRecordRepository';
import { getTooth, updateTooth } from '@/db/toothRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import { AppError, assertValid } from '@/domain/errors';
import { INITIAL_TOOTH_FIELDS } from '@/domain/tooth';
import { normalizeToothFields } from '@/domain/toothState';
import { getEditLimits, validateToothFields } from '@/domain/toothValidation';

import type { StoreContext } from '../storeContext';
import { getEditableChild } from '../tierGuards';

interface MoveToothRecordInput {
  sourceToothId: string;
  targetToothId: string;
}

/** Moves everything recorded on one tooth to a tooth, of any child, that has no record. */
export function moveToothRecord(
  context: StoreContext,
  { sourceToothId, targetToothId }: MoveToothRecordInput,
): Promise<void> {
  const now = context.services.clock.getNow();
  return context.database.write(async (session) => {
    const source = await getTooth(session, sourceToothId);
    const target = await getTooth(session, targetToothId);
    await getEditableChild(context, session, source.childId);
    const { birthDate } = await getEditableChild(context, session, target.childId);
    if (target.state !== 'in') throw new AppError({ code: 'targetToothOccupied' });

    const fields = normalizeToothFields(source);
    const limits = getEditLimits(fields, { birthDate, today: toCalendarDate(now) });
    assertValid(validateToothFields(fields, limits));

    await updateTooth(session, target.id, fields, now);
    await updateTooth(session, source.id, INITIAL_TOOTH_FIELDS, now);
    await moveAttachments(session, source.id, target);
    await deleteToothDraft(session, source.id);
  });
}
