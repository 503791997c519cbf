import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '@/domain/child';
import { canChooseFreeChild } from '@/domain/tierLimits';
import { useAppSelector, useCanEditChild, useChildren } from '@/store/hooks';
import { selectTier } from '@/store/selectors';

import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { FreeChildSheet } from './FreeChildSheet';
import { usePaywall } from './usePaywall';

/** Renders nothing when `child` is editable. */
export function ReadOnlyNotice({ child }: { child: Child }) {
  return useCanEditChild(child.id) ? null : <ReadOnlyChildNotice child={child} />;
}

function ReadOnlyChildNotice({ child }: { child: Child }) {
  const { t } = useTranslation();
  const canChoose = canChooseFreeChild(useAppSelector(selectTier), useChildren().length);
  const openPaywall = usePaywall();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice icon="eye-outline" title={t('readOnly.title')} message={t('readOnly.message')}>
        <TextButton label={t('plan.getPlus')} onPress={() => openPaywall('editChild')} />
        {canChoose && (
          <TextButton label={t('readOnly.chooseChild')} onPress={() => setIsSheetOpen(true)} />
        )}
      </Notice>
      <FreeChildSheet child={child} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
