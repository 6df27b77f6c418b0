import type { LucideIcon } from 'lucide-react-native';

export interface Option<TValue> {
  value: TValue;
  label: string;
  icon?: LucideIcon;
}

/** The props of a control that selects one of several options. */
export interface SelectProps<TValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<TValue>[];
  value: NoInfer<TValue> | null;
  onChange: (value: NoInfer<TValue>) => void;
}
