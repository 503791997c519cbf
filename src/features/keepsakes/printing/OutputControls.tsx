import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaywall } from '@/components/plus/usePaywall';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { KeepsakeKind } from '@/domain/keepsakeDoc';
import { canCreateKeepsake } from '@/domain/tierLimits';
import { useAppSelector } from '@/store/hooks';
import type { OutputAction } from '@/store/mutations/keepsakeMutations';
import { selectTier } from '@/store/selectors';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

import type { KeepsakeJob } from './useKeepsakeJob';

/** Print and Save PDF, or in their place the progress or the failure of `job`. */
export function OutputControls({ kind, job }: { kind: KeepsakeKind; job: KeepsakeJob }) {
  const { t } = useTranslation();
  const openPaywall = usePaywall();
  const isUnlocked = canCreateKeepsake(useAppSelector(selectTier));
  const { state, startJob, cancelJob } = job;

  function requestOutput(action: OutputAction) {
    if (isUnlocked) void startJob(action);
    else openPaywall(kind, () => startJob(action));
  }

  if (state.status === 'composing' || state.status === 'rendering') {
    return (
      <JobProgress
        label={t(`keepsakes.output.${state.status}`)}
        progress={state.progress}
        onCancel={cancelJob}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <Notice tone="error" message={state.message}>
        <TextButton label={t('common.retry')} onPress={() => startJob(state.action)} />
        <TextButton label={t('common.cancel')} onPress={cancelJob} />
      </Notice>
    );
  }
  return (
    <>
      {!isUnlocked && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('keepsakes.output.plusNote')}
        </Text>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('keepsakes.output.savePdf')}
          onPress={() => requestOutput('savePdf')}
          style={styles.button}
        />
        <Button
          icon="print-outline"
          label={t('keepsakes.output.print')}
          onPress={() => requestOutput('print')}
          style={styles.button}
        />
      </View>
    </>
  );
}

function JobProgress({
  label,
  progress,
  onCancel,
}: {
  label: string;
  progress: number;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="compactBold">{label}</Text>
        <ProgressBar label={label} value={progress} max={1} />
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT.large, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
  progress: { flex: 1, justifyContent: 'center', gap: SPACING.xs, paddingRight: SPACING.xs },
});
