import { getIdentityTone, type Tone } from '@/constants/theme';

/** Never `danger`, which marks an overlap on a schedule. */
export function getProjectTone(projectCode: string): Tone {
  const tone = getIdentityTone(projectCode);
  return tone === 'danger' ? 'info' : tone;
}
