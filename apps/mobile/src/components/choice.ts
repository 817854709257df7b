/** The props of every control that picks one of several values. */
export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
