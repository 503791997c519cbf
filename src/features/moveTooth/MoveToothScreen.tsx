import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/QueryBoundary';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useGetToothRecordQuery } from '@/store/teethApi';

import { MoveToothForm } from './MoveToothForm';

export function MoveToothScreen() {
  const { t } = useTranslation();
  const { toothId = '' } = useLocalSearchParams<{ toothId?: string }>();
  const recordQuery = useGetToothRecordQuery(toothId);

  if (recordQuery.currentData) return <MoveToothForm source={recordQuery.currentData.tooth} />;
  return (
    <ModalScreen title={t('moveTooth.title')}>
      <QueryStatus query={recordQuery} />
    </ModalScreen>
  );
}
