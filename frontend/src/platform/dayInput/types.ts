/** Days are written YYYY-MM-DD. */
export interface DayInputProps {
  testID: string;
  label: string;
  value: string;
  earliest: string;
  latest: string;
  /** A browser lets any day be typed, or none, so this may be empty or out of range. */
  onChange: (day: string) => void;
}
