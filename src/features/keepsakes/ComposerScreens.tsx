import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalScreen } from '@/components/ui/ModalScreen';

import { CardComposer } from './cards/CardComposer';
import { LetterComposer } from './letters/LetterComposer';
import { ToothRouteBoundary } from './ToothRouteBoundary';
import type { ToothSelection } from './toothSelection';

function ComposerModal({
  title,
  Composer,
}: {
  title: string;
  Composer: ComponentType<ToothSelection>;
}) {
  return (
    <ToothRouteBoundary title={title}>
      {(selection) => (
        <ModalScreen title={title}>
          <Composer {...selection} />
        </ModalScreen>
      )}
    </ToothRouteBoundary>
  );
}

export function LetterScreen() {
  const { t } = useTranslation();
  return <ComposerModal title={t('keepsakes.letter.title')} Composer={LetterComposer} />;
}

export function ShareCardScreen() {
  const { t } = useTranslation();
  return <ComposerModal title={t('keepsakes.card.title')} Composer={CardComposer} />;
}
