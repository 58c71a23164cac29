import type { IsoDate } from '@neeljyot/domain/dates';

/** Days go in and come out as Indian dates, whatever zone the phone is in. */
export interface DatePickerProps {
  /** What is being chosen, for screen readers. */
  label: string;
  value: IsoDate;
  first: IsoDate;
  last: IsoDate;
  onChange: (date: IsoDate) => void;
}
