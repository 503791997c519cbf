import { router, useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { Child } from '@/domain/child';
import type { EarlierLoss } from '@/domain/earlierLoss';
import type { Tooth } from '@/domain/tooth';
import { useAddEarlierTeethMutation } from '@/store/teethApi';
import { playHaptic } from '@/theme/haptics';

import { EarlierLossCard } from './EarlierLossCard';
import { TeethSelector } from './TeethSelector';

/** The first step selects the teeth, and the second gives each a date. */
export function EarlierTeethForm({ child, teeth }: { child: Child; teeth: Tooth[] }) {
  const { t } = useTranslation();
  const [addEarlierTeeth] = useAddEarlierTeethMutation();
  const [step, setStep] = useState<'teeth' | 'dates'>('teeth');
  const [losses, setLosses] = useState<EarlierLoss[]>([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const showTeethStep = () => setStep('teeth');
  const canLeaveRef = useRef(false);
  const hasMissingDate = losses.some((loss) => !loss.lostDate);

  useBackButton(useIsFocused() && step === 'dates', showTeethStep);

  const saveAction = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (hasMissingDate) return;
    await addEarlierTeeth({ childId: child.id, losses }).unwrap();
    playHaptic('success');
    canLeaveRef.current = true;
    const toothIds = losses.map((loss) => loss.toothId).join(',');
    router.replace({ pathname: '/celebration', params: { childId: child.id, toothIds } });
  });

  function changeLoss(nextLoss: EarlierLoss) {
    setLosses(losses.map((loss) => (loss.toothId === nextLoss.toothId ? nextLoss : loss)));
  }

  function renderLossCard(loss: EarlierLoss) {
    const tooth = teeth.find(({ id }) => id === loss.toothId);
    return (
      tooth && (
        <EarlierLossCard
          key={tooth.id}
          child={child}
          tooth={tooth}
          loss={loss}
          showsError={hasSubmitted}
          onChange={changeLoss}
        />
      )
    );
  }

  return (
    <>
      {step === 'teeth' ? (
        <ModalScreen
          key={step}
          title={t('earlierTeeth.title')}
          footer={
            <Button
              label={t('earlierTeeth.next')}
              isDisabled={losses.length === 0}
              onPress={() => setStep('dates')}
            />
          }
        >
          <Text color="textSecondary">{t('earlierTeeth.selectInstruction')}</Text>
          <TeethSelector teeth={teeth} losses={losses} onChange={setLosses} />
          <Text variant="footnote" color="textSecondary" align="center">
            {t('mouth.viewpoint', { name: child.name })}
          </Text>
        </ModalScreen>
      ) : (
        <ModalScreen
          key={step}
          title={t('earlierTeeth.datesTitle')}
          leading={
            <IconButton icon="chevron-back" label={t('common.back')} onPress={showTeethStep} />
          }
          footer={
            <>
              <FieldError
                message={
                  hasSubmitted && hasMissingDate
                    ? t('earlierTeeth.missingDates')
                    : saveAction.errorMessage
                }
              />
              <Button
                icon="sparkles"
                label={t('tooth.saveAndCelebrate')}
                isDisabled={losses.every((loss) => !loss.lostDate)}
                isLoading={saveAction.isRunning}
                onPress={saveAction.run}
              />
            </>
          }
        >
          <Text color="textSecondary">{t('earlierTeeth.datesInstruction')}</Text>
          {losses.map(renderLossCard)}
        </ModalScreen>
      )}
      <UnsavedChangesGuard hasChanges={losses.length > 0} canLeaveRef={canLeaveRef} />
    </>
  );
}
