import { addUnexportedLosses } from '@/db/settingsRepository';
import { listTeeth, updateTooth } from '@/db/toothRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import { applyEarlierLoss, type EarlierLoss } from '@/domain/earlierLoss';
import { AppError, assertValid } from '@/domain/errors';
import { isLostState } from '@/domain/tooth';
import { validateToothFields } from '@/domain/toothValidation';

import { celebrationStarted } from '../runtimeSlice';
import type { StoreContext } from '../storeContext';
import { getEditableChild } from '../tierGuards';
import { writeWithSettings } from '../writeWithSettings';

export interface AddEarlierTeethInput {
  childId: string;
  losses: EarlierLoss[];
}

/** Records all of `losses` in one transaction, or none of them. */
export async function addEarlierTeeth(
  context: StoreContext,
  { childId, losses }: AddEarlierTeethInput,
): Promise<void> {
  const now = context.services.clock.getNow();
  await writeWithSettings(context, async (session) => {
    const { birthDate } = await getEditableChild(context, session, childId);
    const teeth = await listTeeth(session, childId);
    for (const loss of losses) {
      const tooth = teeth.find(({ id }) => id === loss.toothId);
      if (!tooth) throw new AppError({ code: 'recordNotFound' });
      if (isLostState(tooth.state)) throw new AppError({ code: 'targetToothOccupied' });
      const fields = applyEarlierLoss(tooth, loss);
      assertValid(validateToothFields(fields, { birthDate, today: toCalendarDate(now) }));
      await updateTooth(session, tooth.id, fields, now);
    }
    await addUnexportedLosses(session, losses.length);
  });
  context.dispatch(celebrationStarted());
}
