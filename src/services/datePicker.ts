export interface DatePickerProps {
  mode: 'date' | 'time';
  /** Wheels reach a distant year faster than a calendar does. */
  prefersWheels: boolean;
  accessibilityLabel: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called on Android, where the picker is a dialog. On iOS it is an inline view. */
  onDismiss: () => void;
}
