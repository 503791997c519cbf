import { Redirect, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';

import { LegalSections } from './LegalSections';

const LEGAL_PAGES = ['privacy', 'terms', 'licenses'] as const;

// The license texts are evaluated only when their page opens.
const LicenseList = lazy(async () => ({ default: (await import('./LicenseList')).LicenseList }));

export function LegalScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ page: string }>();
  const page = LEGAL_PAGES.find((candidate) => candidate === params.page);
  if (!page) return <Redirect href="/about" />;

  return (
    <ModalScreen title={t(`legal.${page}.title`)}>
      <Text variant="bodyMedium">{t(`legal.${page}.introduction`)}</Text>
      <Suspense>{page === 'licenses' ? <LicenseList /> : <LegalSections page={page} />}</Suspense>
    </ModalScreen>
  );
}
