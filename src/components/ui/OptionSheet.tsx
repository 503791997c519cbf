import { OptionList, type OptionListProps } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that closes on a choice. `children` are shown below the options. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionListProps<Value> & SheetProps) {
  function handleChange(nextValue: Value) {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onChange={handleChange} />
      {children}
    </Sheet>
  );
}
