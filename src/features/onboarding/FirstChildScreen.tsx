import { router } from 'expo-router';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ChildForm } from '@/components/children/ChildForm';
import { useChildForm } from '@/components/children/useChildForm';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { FormLayout } from '@/components/ui/FormLayout';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAsyncAction } from '@/components/useAsyncAction';
import { type ChildProfile, normalizeName } from '@/domain/child';
import { useAddChildMutation } from '@/store/childrenApi';
import { playHaptic } from '@/theme/haptics';
import { SPACING } from '@/theme/metrics';

import { NumberingField } from './NumberingField';

const STEP_COUNT = 2;

export function FirstChildScreen() {
  const { t } = useTranslation();
  const form = useChildForm();
  const name = normalizeName(useWatch({ control: form.control, name: 'name' }));
  const [addChild] = useAddChildMutation();
  const canLeaveRef = useRef(false);
  const stepLabel = t('onboarding.step', { step: STEP_COUNT, stepCount: STEP_COUNT });

  // The root layout shows the Chart as soon as a child exists.
  const saveAction = useAsyncAction(async (profile: ChildProfile) => {
    await addChild(profile).unwrap();
    canLeaveRef.current = true;
    playHaptic('success');
  });

  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => router.dismissTo('/welcome')}
        />
        <View style={styles.fill}>
          <ProgressBar label={stepLabel} value={STEP_COUNT} max={STEP_COUNT} />
        </View>
        <Text aria-hidden variant="caption" color="textSecondary">
          {stepLabel}
        </Text>
      </View>
      <FormLayout
        footer={
          <>
            <FieldError message={saveAction.errorMessage} />
            <Button
              label={name ? t('onboarding.openNamedChart', { name }) : t('onboarding.openChart')}
              isLoading={saveAction.isRunning}
              onPress={form.handleSubmit(saveAction.run)}
            />
          </>
        }
      >
        <Text role="heading" variant="title">
          {t('onboarding.childTitle')}
        </Text>
        <ChildForm form={form} />
        <NumberingField />
      </FormLayout>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} canLeaveRef={canLeaveRef} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
