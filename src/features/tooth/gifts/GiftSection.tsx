import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ActionCard } from '@/components/ui/ActionCard';
import { Entrance } from '@/components/ui/Entrance';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAppStateChange } from '@/components/useAppStateChange';
import { isLostState } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';
import { describeGifts } from '@/i18n/describeGifts';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToothCharacter } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import type { ToothFormState } from '../useToothForm';
import { GiftFields, GiftTypeChips } from './GiftFields';
import { GiftHistory } from './GiftHistory';
import { LetterLink } from './LetterLink';
import { ReminderField } from './ReminderField';
import { useReminderChoice } from './useReminderChoice';

interface GiftSectionProps {
  form: ToothFormState;
  record: ToothRecord;
  isReadOnly: boolean;
}

/** The gift and reminder fields. It always starts collapsed, because the child may be watching. */
export function GiftSection({ form, record, isReadOnly }: GiftSectionProps) {
  const localization = useLocalization();
  const { t } = localization;
  const toothCharacter = useAppSelector(selectToothCharacter);
  const reminderChoice = useReminderChoice(form);
  const { errors } = useFormState({ control: form.control, name: ['amountText', 'presentText'] });
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (errors.amountText || errors.presentText)) setIsOpen(true);

  useAppStateChange('background', () => setIsOpen(false));

  function getSubtitle() {
    if (isOpen) return t('gifts.tapToHide');
    const isNewLoss = !isLostState(record.tooth.state);
    const needsReminder = isNewLoss && reminderChoice.isOffered && !reminderChoice.instant;
    return t(needsReminder ? 'toothReminder.notSet' : 'common.tapToOpen');
  }

  return (
    <>
      <ActionCard
        icon={isOpen ? 'eye-outline' : 'eye-off-outline'}
        title={t('common.forGrownUps')}
        subtitle={getSubtitle()}
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Entrance style={{ gap: SPACING.md }}>
          {!isReadOnly && <ReminderField choice={reminderChoice} />}
          <Field label={t(`gifts.title.${toothCharacter}`)}>
            {isReadOnly ? (
              <Text>{describeGifts(record.gifts, localization) || t('gifts.none')}</Text>
            ) : (
              <GiftTypeChips form={form} />
            )}
          </Field>
          {!isReadOnly && <GiftFields form={form} />}
          <LetterLink form={form} record={record} isReadOnly={isReadOnly} />
          <GiftHistory form={form} tooth={record.tooth} />
        </Entrance>
      )}
    </>
  );
}
