export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated label for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** The props that all single-choice controls share. */
export interface SelectProps<Value, Option = SelectOption<Value>> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly Option[];
  value: Value | undefined;
  onChange(value: Value): void;
}
