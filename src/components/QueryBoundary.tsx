import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isErrorDetails } from '@/domain/errors';
import { useTheme } from '@/theme/ThemeProvider';

import { EmptyState } from './EmptyState';
import { Button } from './ui/Button';
import { useErrorMessage } from './useErrorMessage';

interface QueryBoundaryProps<Data> {
  /** The result of an RTK Query hook. */
  query: { currentData?: Data; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or its loading or error state. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>) {
  return query.currentData === undefined ? (
    <QueryStatus query={query} />
  ) : (
    children(query.currentData)
  );
}

/** The loading or error state of a query that has no data. */
export function QueryStatus({ query }: Pick<QueryBoundaryProps<unknown>, 'query'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isMissing = isErrorDetails(query.error) && query.error.code === 'recordNotFound';

  if (!query.error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState title={t('problems.loadTitle')} message={getErrorMessage(query.error)}>
      {!isMissing && <Button label={t('common.retry')} onPress={query.refetch} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, minHeight: 120 } });
