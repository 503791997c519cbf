import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/QueryBoundary';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useGetInterruptedDraftQuery } from '@/store/draftApi';
import { useChildren } from '@/store/hooks';
import { useGetToothRecordQuery } from '@/store/teethApi';

import { ToothForm } from './ToothForm';

export function ToothDetailScreen() {
  const { t } = useTranslation();
  const { toothId } = useLocalSearchParams<{ toothId: string }>();
  const recordQuery = useGetToothRecordQuery(toothId);
  const draftQuery = useGetInterruptedDraftQuery();
  const record = recordQuery.currentData;
  const child = useChildren().find(({ id }) => id === record?.tooth.childId);

  if (!record || !child || draftQuery.isLoading) {
    return (
      <ModalScreen title={t('tooth.title')}>
        <QueryStatus query={recordQuery} />
      </ModalScreen>
    );
  }
  const draft = draftQuery.data?.toothId === toothId ? draftQuery.data : null;
  return <ToothForm key={toothId} record={record} child={child} draft={draft} />;
}
