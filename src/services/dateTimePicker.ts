import type { EpochMs } from '@domain/time';

/** The system's picker for a date and a time of day, in the device's time zone. */
export type DateTimePickerProps = {
  isVisible: boolean;
  title: string;
  value: EpochMs;
  minValue: EpochMs;
  /** iOS reports each adjustment. Android reports once, when both of its dialogs are confirmed. */
  onChange: (value: EpochMs) => void;
  onClose: () => void;
};
