import { useState } from 'react';

import { ToothStateIcon } from '@/components/mouth/ToothStateIcon';
import { Badge } from '@/components/ui/Badge';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectButton } from '@/components/ui/SelectButton';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { ToothSelection } from './toothSelection';

interface ToothPickerProps extends ToothSelection {
  onChange: (toothId: string) => void;
}

export function ToothPicker({ record, records, onChange }: ToothPickerProps) {
  const { t, formatter } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const options = records.map(({ tooth, ordinal }) => ({
    value: tooth.id,
    label: t(`teeth.names.${tooth.position}`),
    description: formatter.formatLostDate(tooth),
    leading: <Badge label={formatter.formatNumber(ordinal)} />,
  }));

  return (
    <>
      <SelectButton
        label={t('keepsakes.tooth.label')}
        value={t(`teeth.names.${record.tooth.position}`)}
        leading={<ToothStateIcon state="lost" size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('keepsakes.tooth.choose')}
        isOpen={isOpen}
        options={options.reverse()}
        value={record.tooth.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
