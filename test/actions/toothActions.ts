import { advanceTime } from '../renderApp';
import { pickDate, pressButton, selectOption } from './controlActions';

/** Taps a tooth on a mouth diagram. */
export function openTooth(toothName: string): Promise<void> {
  return pressButton(new RegExp(`^${toothName}, [^,]+, `));
}

export async function closeCelebration(): Promise<void> {
  await advanceTime(1000);
  await pressButton('Tap anywhere to close');
}

/** Starts and ends on the Chart. The default `lostDate` is today. */
export async function recordLostTooth(toothName: string, lostDate?: string): Promise<void> {
  await openTooth(toothName);
  await selectOption('Lost');
  if (lostDate) await pickDate('Came out on', lostDate);
  await pressButton('Save and celebrate');
  await closeCelebration();
}

/** Starts and ends on the Chart. */
export async function undoToothLoss(toothName: string): Promise<void> {
  await openTooth(toothName);
  await pressButton('Delete this record');
  await pressButton('Delete');
}
