export interface PickerBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Where the picker opens while there is no value; by default today, or 09:00. */
  startAt?: string;
  placeholder?: string;
  invalid?: boolean;
}
