import type { PropsWithChildren } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { OptionListProps } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SheetRow } from '@/components/ui/SheetRow';

interface OptionRowProps<Value> extends OptionListProps<Value>, PropsWithChildren {
  icon: IconName;
  label: string;
}

/** Shows the selected option and opens a sheet of all options, with `children` below them. */
export function OptionRow<Value extends string>({ icon, label, ...props }: OptionRowProps<Value>) {
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <SheetRow icon={icon} label={label} value={selectedOption?.label}>
      {(sheetProps) => <OptionSheet {...sheetProps} {...props} />}
    </SheetRow>
  );
}
