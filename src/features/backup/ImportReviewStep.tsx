import { router } from 'expo-router';

import type { StagedImport } from '@/backup/stageImport';
import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Notice } from '@/components/ui/Notice';
import { toCalendarDate } from '@/domain/calendarDate';
import { summarizeChildren } from '@/domain/journalRows';
import { canChooseFreeChild } from '@/domain/tierLimits';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectIsPlus } from '@/store/selectors';

import { ChildSummaryList } from './ChildSummaryList';
import { NightCard } from './NightCard';
import { StatusText } from './StatusText';

interface ImportReviewStepProps {
  stagedImport: StagedImport;
  onConfirm: () => void;
}

export function ImportReviewStep({ stagedImport, onConfirm }: ImportReviewStepProps) {
  const { t, formatter } = useLocalization();
  const isPlus = useAppSelector(selectIsPlus);
  const { exportedAt, rows, replacedChildren } = stagedImport;
  const date = formatter.formatDate(toCalendarDate(new Date(exportedAt)));
  const message = t('import.review.message', { date });

  const backupContents = (
    <ChildSummaryList
      title={t('import.review.backupContents')}
      summaries={summarizeChildren(rows)}
    />
  );
  const tierNotice = canChooseFreeChild({ isPlus, freeChildId: null }, rows.children.length) && (
    <Notice message={t('import.review.freeTier')} />
  );

  if (replacedChildren.length === 0) {
    return (
      <ModalScreen
        title={t('import.title')}
        footer={<Button label={t('import.review.restore')} onPress={onConfirm} />}
      >
        <NightCard size="compact" title={t('import.review.restoreTitle')} message={message} />
        {backupContents}
        {tierNotice}
      </ModalScreen>
    );
  }

  // A late tap on the previous step's Cancel hits the last button, so it must not be destructive.
  const footer = (
    <>
      <Button variant="danger" label={t('import.review.replace')} onPress={onConfirm} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('import.review.exportFirst')}
        onPress={() => router.navigate('/export')}
      />
    </>
  );

  return (
    <ModalScreen title={t('import.title')} footer={footer}>
      <StatusText title={t('import.review.replaceTitle')} message={message} />
      <Notice tone="warning" message={t('import.review.warning')} />
      {backupContents}
      <ChildSummaryList title={t('import.review.replacedContents')} summaries={replacedChildren} />
      {tierNotice}
    </ModalScreen>
  );
}
