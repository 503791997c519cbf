import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryStatus } from '@/components/QueryBoundary';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useChildren } from '@/store/hooks';
import { useGetLostToothRecordsQuery, useGetToothRecordQuery } from '@/store/teethApi';

import type { ToothSelection } from './toothSelection';

interface ToothRouteBoundaryProps {
  title: string;
  children: (selection: ToothSelection) => ReactNode;
}

/** Renders `children` for the lost tooth in the route's `toothId`, or a modal that says why not. */
export function ToothRouteBoundary({ title, children }: ToothRouteBoundaryProps) {
  const { t } = useTranslation();
  const { toothId = '' } = useLocalSearchParams<{ toothId?: string }>();
  const toothQuery = useGetToothRecordQuery(toothId);
  const child = useChildren().find(({ id }) => id === toothQuery.currentData?.tooth.childId);
  const recordsQuery = useGetLostToothRecordsQuery(child?.id ?? skipToken);
  const records = recordsQuery.currentData;
  const record = records?.find(({ tooth }) => tooth.id === toothId);

  if (child && records && record) return children({ child, record, records });
  return (
    <ModalScreen title={title}>
      {records ? (
        <EmptyState
          title={t('keepsakes.tooth.notLostTitle')}
          message={t('keepsakes.tooth.notLostMessage')}
        />
      ) : (
        <QueryStatus query={child ? recordsQuery : toothQuery} />
      )}
    </ModalScreen>
  );
}
