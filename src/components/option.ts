export type OptionValue = string | number | null;

export type Option<T extends OptionValue> = {
  value: T;
  label: string;
  /** A second line, shown in option sheets only. */
  description?: string;
};

/** The props that every single-choice control shares. */
export type ChoiceProps<T extends OptionValue> = {
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
};

/** The props that every on-or-off control shares. */
export type ToggleProps = {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};
