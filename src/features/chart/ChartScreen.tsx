import { EarlierTeethButton } from '@/components/EarlierTeethButton';
import { ReadOnlyNotice } from '@/components/plus/ReadOnlyNotice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ReminderPermissionNotice } from '@/components/ReminderPermissionNotice';
import { TabScreen } from '@/components/ui/TabScreen';
import { getChartHint } from '@/domain/chartHint';
import type { Child } from '@/domain/child';
import { countRemainingTeeth, type Tooth } from '@/domain/tooth';
import { useActiveChild, useAppSelector, useCanEditChild } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { useGetTeethQuery } from '@/store/teethApi';

import { ChartCard } from './ChartCard';
import { ChartHeader } from './ChartHeader';
import { HintCard } from './HintCard';

export function ChartScreen() {
  const child = useActiveChild();
  return child ? <ChildChart child={child} /> : null;
}

function ChildChart({ child }: { child: Child }) {
  const teethQuery = useGetTeethQuery(child.id);
  return (
    <TabScreen>
      <ChartHeader child={child} teeth={teethQuery.currentData} />
      <ReadOnlyNotice child={child} />
      <QueryBoundary query={teethQuery}>
        {(teeth) => <ChartContent child={child} teeth={teeth} />}
      </QueryBoundary>
    </TabScreen>
  );
}

function ChartContent({ child, teeth }: { child: Child; teeth: Tooth[] }) {
  const canEdit = useCanEditChild(child.id);
  const hint = getChartHint(teeth, useAppSelector(selectToday));
  // The empty hint is itself the link to earlier teeth.
  const showsEarlierTeethButton =
    canEdit && hint.type !== 'empty' && countRemainingTeeth(teeth) > 0;

  return (
    <>
      <ReminderPermissionNotice teeth={teeth} />
      <ChartCard child={child} teeth={teeth} />
      <HintCard hint={hint} />
      {showsEarlierTeethButton && <EarlierTeethButton />}
    </>
  );
}
