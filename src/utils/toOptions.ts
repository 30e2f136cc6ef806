import type { Option } from '@/components/ui';

/** Returns a select field's `initialOptions` for a stored value, which may be absent. */
export function toOptions(value?: string | null, label?: string | null): Option[] {
  return value && label ? [{ value, label }] : [];
}
