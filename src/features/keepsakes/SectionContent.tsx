import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/ui/Button';

import { BookComposer } from './BookComposer';
import { CardComposer } from './cards/CardComposer';
import { CertificateComposer } from './CertificateComposer';
import { LetterComposer } from './letters/LetterComposer';
import { PrivacyCover } from './PrivacyCover';
import { ToothPicker } from './ToothPicker';
import type { ToothSelection } from './toothSelection';
import { usePrivacyCover } from './usePrivacyCover';

export const KEEPSAKE_SECTIONS = ['letters', 'certificates', 'book', 'cards'] as const;

interface SectionContentProps extends Omit<ToothSelection, 'record'> {
  section: (typeof KEEPSAKE_SECTIONS)[number];
}

export function SectionContent({ section, child, records }: SectionContentProps) {
  const { t } = useTranslation();
  const { isCovered, revealContent } = usePrivacyCover(
    section === 'letters' || section === 'certificates',
  );
  const [toothId, setToothId] = useState<string | null>(null);
  const record = records.find(({ tooth }) => tooth.id === toothId) ?? records.at(-1);

  if (isCovered) return <PrivacyCover onOpen={revealContent} />;
  if (!record) {
    return (
      <EmptyState
        title={t(`keepsakes.empty.${section}.title`)}
        message={t(`keepsakes.empty.${section}.message`)}
      >
        <Button
          variant="secondary"
          icon="tooth-outline"
          label={t('keepsakes.empty.action')}
          onPress={() => router.navigate('/')}
        />
      </EmptyState>
    );
  }
  if (section === 'book') return <BookComposer child={child} records={records} />;

  const selection = { child, record, records };
  return (
    <>
      <ToothPicker {...selection} onChange={setToothId} />
      {section === 'letters' && <LetterComposer key={record.tooth.id} {...selection} />}
      {section === 'certificates' && <CertificateComposer {...selection} />}
      {section === 'cards' && <CardComposer key={record.tooth.id} {...selection} />}
    </>
  );
}
