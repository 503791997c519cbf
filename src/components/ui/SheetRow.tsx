import { type ReactNode, useState } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './List';

interface SheetRowProps {
  icon: IconName;
  label: string;
  value: string | undefined;
  children: (sheetProps: { title: string; isOpen: boolean; onClose: () => void }) => ReactNode;
}

/** A row that opens the sheet that `children` renders. */
export function SheetRow({ children, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {children({ title: rowProps.label, isOpen, onClose: () => setIsOpen(false) })}
    </>
  );
}
