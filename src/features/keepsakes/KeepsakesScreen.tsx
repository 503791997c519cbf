import { router, useLocalSearchParams } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { QueryBoundary } from '@/components/QueryBoundary';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Child } from '@/domain/child';
import { useActiveChild } from '@/store/hooks';
import { useGetLostToothRecordsQuery } from '@/store/teethApi';

import { KEEPSAKE_SECTIONS, SectionContent } from './SectionContent';

export function KeepsakesScreen() {
  const child = useActiveChild();
  return child ? <ChildKeepsakes child={child} /> : null;
}

function ChildKeepsakes({ child }: { child: Child }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = KEEPSAKE_SECTIONS.find((value) => value === params.section) ?? 'cards';
  const recordsQuery = useGetLostToothRecordsQuery(child.id);
  const activeTabIndex = useNavigationState((state) => state.index);
  // A new key closes the privacy cover: on another tab, but not under a modal.
  const visitKey = `${child.id} ${activeTabIndex}`;

  return (
    <TabScreen>
      <HeaderCard title={t('keepsakes.title')} subtitle={t('keepsakes.subtitle')}>
        <ChildSwitcher child={child} />
      </HeaderCard>
      <SegmentedControl
        role="tab"
        label={t('keepsakes.sections.label')}
        options={KEEPSAKE_SECTIONS.map((value) => ({
          value,
          label: t(`keepsakes.sections.${value}`),
        }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      <QueryBoundary query={recordsQuery}>
        {(records) => (
          <SectionContent key={visitKey} section={section} child={child} records={records} />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
