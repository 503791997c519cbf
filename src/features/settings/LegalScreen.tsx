import { Redirect, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';

import { PrivacySections, TermsSections } from './LegalSections';

const PAGE_CONTENTS = {
  privacy: PrivacySections,
  terms: TermsSections,
  // The license texts are evaluated only when their page opens.
  licenses: lazy(async () => ({ default: (await import('./LicenseList')).LicenseList })),
};

function isLegalPage(page: string): page is keyof typeof PAGE_CONTENTS {
  return Object.hasOwn(PAGE_CONTENTS, page);
}

export function LegalScreen() {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams<{ page: string }>();
  if (!isLegalPage(page)) return <Redirect href="/about" />;

  const PageContent = PAGE_CONTENTS[page];
  return (
    <ModalScreen title={t(`legal.${page}.title`)}>
      <Text variant="bodyMedium">{t(`legal.${page}.introduction`)}</Text>
      <Suspense>
        <PageContent />
      </Suspense>
    </ModalScreen>
  );
}
