import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useChangeSettings } from '@/components/useChangeSettings';
import { getToothNumber, NUMBERINGS } from '@/domain/numbering';
import { useAppSelector } from '@/store/hooks';
import { selectNumbering } from '@/store/selectors';

export function NumberingField() {
  const { t } = useTranslation();
  const numbering = useAppSelector(selectNumbering);
  const changeSettings = useChangeSettings();
  const exampleNumber = getToothNumber('lowerLeftCentralIncisor', numbering);

  return (
    <Field label={t('numbering.title')}>
      <SegmentedControl
        label={t('numbering.title')}
        options={NUMBERINGS.map((value) => ({ value, label: t(`numbering.${value}`) }))}
        value={numbering}
        onChange={(value) => changeSettings({ numbering: value })}
      />
      <Text variant="caption" color="textSecondary">
        {t('onboarding.numberingExample', { number: exampleNumber })}
      </Text>
    </Field>
  );
}
