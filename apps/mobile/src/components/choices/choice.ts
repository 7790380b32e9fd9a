/** The props of every control that picks one of a few values. */
export interface ChoiceProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}
