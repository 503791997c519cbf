import { type CalendarDate, countDaysBetween } from './calendarDate';
import { getNightDate } from './reminder';
import { isToothLost, type Tooth } from './tooth';
import { TYPICAL_AGES } from './typicalAges';

export type ChartHint =
  | { type: 'toothNight'; tooth: Tooth }
  | { type: 'loose'; tooth: Tooth; looseCount: number; dayCount: number }
  | { type: 'empty' }
  | { type: 'next'; tooth: Tooth; pairedTooth: Tooth | undefined }
  | { type: 'complete' };

/** Returns the hint of the highest priority that applies to a child's `teeth`. */
export function getChartHint(teeth: readonly Tooth[], today: CalendarDate): ChartHint {
  const tonightTooth = teeth.find((tooth) => getToothNightDate(tooth) === today);
  if (tonightTooth) return { type: 'toothNight', tooth: tonightTooth };

  const looseTeeth = teeth
    .filter((tooth) => tooth.state === 'loose')
    .map((tooth) => ({
      tooth,
      dayCount: Math.max(0, countDaysBetween(tooth.looseDate ?? today, today)),
    }))
    .sort((first, second) => second.dayCount - first.dayCount);
  if (looseTeeth[0]) return { type: 'loose', looseCount: looseTeeth.length, ...looseTeeth[0] };

  if (!teeth.some(isToothLost)) return { type: 'empty' };

  const [tooth, ...laterTeeth] = teeth
    .filter(({ state }) => state === 'in')
    .sort(compareTypicalAges);
  if (!tooth) return { type: 'complete' };
  const pairedTooth = laterTeeth.find((laterTooth) => compareTypicalAges(tooth, laterTooth) === 0);
  return { type: 'next', tooth, pairedTooth };
}

/** Choosing the reminder for tomorrow night moves the tooth night too. */
function getToothNightDate(tooth: Tooth): CalendarDate | null {
  if (tooth.reminderOverrideAt) return getNightDate(new Date(tooth.reminderOverrideAt));
  return tooth.isLostDateApproximate ? null : tooth.lostDate;
}

/** Of two teeth with the same age of loss, the one whose successor comes earlier goes first. */
function compareTypicalAges(firstTooth: Tooth, secondTooth: Tooth): number {
  const first = TYPICAL_AGES[firstTooth.position];
  const second = TYPICAL_AGES[secondTooth.position];
  return (
    first.loss.min - second.loss.min ||
    first.loss.max - second.loss.max ||
    first.eruption.min - second.eruption.min ||
    first.eruption.max - second.eruption.max
  );
}
