import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/plus/ReadOnlyNotice';
import { QueryStatus } from '@/components/QueryBoundary';
import { ModalScreen } from '@/components/ui/ModalScreen';
import type { Child } from '@/domain/child';
import { useActiveChild, useCanEditChild } from '@/store/hooks';
import { useGetTeethQuery } from '@/store/teethApi';

import { EarlierTeethForm } from './EarlierTeethForm';

export function EarlierTeethScreen() {
  // A notification can change the active child while this form is open.
  const [child] = useState(useActiveChild());
  return child ? <ChildEarlierTeeth child={child} /> : null;
}

function ChildEarlierTeeth({ child }: { child: Child }) {
  const { t } = useTranslation();
  const canEdit = useCanEditChild(child.id);
  const teethQuery = useGetTeethQuery(child.id);

  if (canEdit && teethQuery.currentData) {
    return <EarlierTeethForm key={child.id} child={child} teeth={teethQuery.currentData} />;
  }
  return (
    <ModalScreen title={t('earlierTeeth.title')}>
      {canEdit ? <QueryStatus query={teethQuery} /> : <ReadOnlyNotice child={child} />}
    </ModalScreen>
  );
}
