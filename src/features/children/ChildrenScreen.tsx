import { useTranslation } from 'react-i18next';

import { useAddChild } from '@/components/children/useAddChild';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { TabScreen } from '@/components/ui/TabScreen';
import { useChildren } from '@/store/hooks';

import { ChildCard } from './ChildCard';

const STAGGER_INTERVAL_MS = 50;

export function ChildrenScreen() {
  const { t } = useTranslation();
  const children = useChildren();
  const addChild = useAddChild();
  return (
    <TabScreen>
      <HeaderCard title={t('tabs.children')} subtitle={t('children.subtitle')} />
      {children.map((child, index) => (
        <Entrance key={child.id} delayMs={index * STAGGER_INTERVAL_MS}>
          <ChildCard child={child} />
        </Entrance>
      ))}
      <Button variant="secondary" icon="add" label={t('childSwitcher.add')} onPress={addChild} />
    </TabScreen>
  );
}
