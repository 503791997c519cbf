import { calculateAge } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendarDate';
import type { LostToothRecord } from '@/domain/toothRecord';

interface AgeSection {
  years: number;
  data: LostToothRecord[];
}

/** Takes `records` oldest first, and returns them newest first, in one section per year of age. */
export function groupByAge(
  records: readonly LostToothRecord[],
  birthDate: CalendarDate,
): AgeSection[] {
  const sections: AgeSection[] = [];
  for (const record of [...records].reverse()) {
    const { years } = calculateAge(birthDate, record.tooth.lostDate);
    const lastSection = sections.at(-1);
    if (lastSection?.years === years) lastSection.data.push(record);
    else sections.push({ years, data: [record] });
  }
  return sections;
}
