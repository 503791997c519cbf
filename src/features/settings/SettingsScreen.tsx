import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/backup/BackupSection';
import { Mascot } from '@/components/Mascot';
import { PlanSection } from '@/components/plus/PlanSection';
import { usePlanName } from '@/components/plus/usePlanName';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow, ListSection } from '@/components/ui/List';
import { TabScreen } from '@/components/ui/TabScreen';
import { WidgetSection } from '@/components/WidgetSection';

import { DisplaySection } from './DisplaySection';
import { ReminderSection } from './ReminderSection';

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
