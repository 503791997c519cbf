import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Mascot } from '@/components/Mascot';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow, ListSection } from '@/components/ui/List';
import { TabScreen } from '@/components/ui/TabScreen';

import { BackupSection } from './BackupSection';
import { DisplaySection } from './DisplaySection';
import { PlanSection } from './plan/PlanSection';
import { usePlanName } from './plan/usePlanName';
import { ReminderSection } from './ReminderSection';
import { WidgetSection } from './widgets/WidgetSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const planName = usePlanName();
  return (
    <TabScreen>
      <HeaderCard title={t('tabs.settings')} subtitle={planName}>
        <Mascot width={64} />
      </HeaderCard>
      <ReminderSection />
      <DisplaySection />
      <BackupSection />
      <PlanSection />
      <WidgetSection />
      <ListSection>
        <ListRow
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ListSection>
    </TabScreen>
  );
}
