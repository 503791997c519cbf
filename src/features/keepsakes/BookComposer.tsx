import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/ui/Button';
import { ListSection, SwitchRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import type { DateRange } from '@/domain/calendarDate';
import { type Book, filterRecordsByDate, MAX_PHOTOS_PER_PAGE } from '@/domain/keepsake';
import { BOOK_TEMPLATE_ID } from '@/domain/keepsakeDoc';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { DateRow } from './DateRow';
import { PrintPanel } from './printing/PrintPanel';
import type { ToothSelection } from './toothSelection';
import { useKeepsakeOptions } from './useKeepsakeOptions';

export function BookComposer({ child, records }: Omit<ToothSelection, 'record'>) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [chosenRange, setChosenRange] = useState<Partial<DateRange>>({});
  const [includesGifts, setIncludesGifts] = useState(false);

  const lastLostDate = records.at(-1)?.tooth.lostDate ?? today;
  // A loss is dated after today when the phone has since moved to an earlier time zone.
  const latestDate = lastLostDate > today ? lastLostDate : today;
  const { minDate = records[0]?.tooth.lostDate ?? today, maxDate = latestDate } = chosenRange;
  const book: Book = {
    ...useKeepsakeOptions(),
    kind: 'book',
    templateId: BOOK_TEMPLATE_ID,
    child,
    records: filterRecordsByDate(records, { minDate, maxDate }),
    includesGifts,
  };
  const truncatedPageCount = book.records.filter(
    ({ photos }) => photos.length > MAX_PHOTOS_PER_PAGE,
  ).length;

  return (
    <>
      <ListSection>
        <DateRow
          label={t('keepsakes.book.from')}
          value={minDate}
          range={{ minDate: child.birthDate, maxDate }}
          onChange={(date) => setChosenRange({ ...chosenRange, minDate: date })}
        />
        <DateRow
          label={t('keepsakes.book.to')}
          value={maxDate}
          range={{ minDate, maxDate: latestDate }}
          onChange={(date) => setChosenRange({ ...chosenRange, maxDate: date })}
        />
        <SwitchRow
          icon="gift-outline"
          label={t('keepsakes.book.includeGifts')}
          value={includesGifts}
          onChange={setIncludesGifts}
        />
      </ListSection>
      {truncatedPageCount > 0 && (
        <Notice
          icon="images-outline"
          message={t('keepsakes.book.extraPhotos', { count: truncatedPageCount })}
        />
      )}
      {book.records.length > 0 ? (
        <PrintPanel
          keepsake={book}
          badgeLabel={t('keepsakes.book.seePages', { count: book.records.length + 1 })}
        />
      ) : (
        <EmptyState
          title={t('keepsakes.book.emptyRangeTitle')}
          message={t('keepsakes.book.emptyRangeMessage')}
        >
          <Button
            variant="secondary"
            label={t('keepsakes.book.resetRange')}
            onPress={() => setChosenRange({})}
          />
        </EmptyState>
      )}
    </>
  );
}
