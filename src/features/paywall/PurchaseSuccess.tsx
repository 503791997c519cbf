import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { closeScreen } from '@/components/closeScreen';
import { YearlyRenewalNotice } from '@/components/plus/YearlyRenewalNotice';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { playHaptic } from '@/theme/haptics';
import { SPACING } from '@/theme/metrics';

import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';

export function PurchaseSuccess() {
  const { t } = useTranslation();
  const title = t('paywall.success.title');

  useAnnouncement(title);
  useEffect(() => playHaptic('success'), []);

  return (
    <PaywallLayout title={title} subtitle={t('paywall.success.message')} hasLargeMascot>
      <Entrance style={styles.content}>
        <BenefitList isUnlocked />
        <YearlyRenewalNotice />
        <Button label={t('paywall.success.continue')} onPress={closeScreen} />
      </Entrance>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.sm },
});
