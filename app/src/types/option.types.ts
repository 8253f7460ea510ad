import type { IconName } from '../components/Icon';

/** One choice of a segmented control, picker or choice list. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
