import type { Option } from '../types/option.types';

export function getOptionLabel<Value>(options: readonly Option<Value>[], value: Value): string {
  return options.find(option => option.value === value)?.label ?? String(value);
}
