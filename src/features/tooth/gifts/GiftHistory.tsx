import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';

import { IconText } from '@/components/ui/IconText';
import type { Tooth } from '@/domain/tooth';
import { describeGifts } from '@/i18n/describeGifts';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useGetGiftHistoryQuery } from '@/store/giftHistoryApi';

import type { ToothFormState } from '../useToothForm';

/** Lists the gifts for the previous tooth, and for each sibling's tooth of the same ordinal. */
export function GiftHistory({ form, tooth }: { form: ToothFormState; tooth: Tooth }) {
  const localization = useLocalization();
  const { t } = localization;
  const lostDate = useWatch({ control: form.control, name: 'lostDate' });
  const { currentData: history } = useGetGiftHistoryQuery(
    lostDate ? { ...tooth, state: 'lost', lostDate } : skipToken,
  );
  if (!history) return null;

  return (
    <>
      {history.previousGifts.length > 0 && (
        <IconText
          icon="time-outline"
          text={t('gifts.lastTime', { gifts: describeGifts(history.previousGifts, localization) })}
        />
      )}
      {history.siblings.map(({ child, gifts }) => (
        <IconText
          key={child.id}
          icon="people-outline"
          text={t('gifts.sibling', {
            name: child.name,
            nthTooth: t('teeth.nth', { count: history.ordinal, ordinal: true }),
            gifts: describeGifts(gifts, localization),
          })}
        />
      ))}
    </>
  );
}
