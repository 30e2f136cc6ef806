import type { TextColor } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ProjectStatus } from '@/hooks/projects/useProjects';
import type { Schema } from '@/lib/api';

export type UsageLevel = Schema<'ProjectUsageLevel'>;

export const PROJECT_STATUSES: ProjectStatus[] = ['active', 'planned', 'on_hold', 'closed'];

export const statusTones: Record<ProjectStatus, Tone> = {
  active: 'brand',
  planned: 'info',
  on_hold: 'warning',
  closed: 'neutral',
};

export const usageTones: Record<UsageLevel, Tone> = {
  normal: 'brand',
  warning: 'warning',
  exceeded: 'danger',
};

export const usageTextColors: Record<UsageLevel, TextColor> = {
  normal: 'foreground',
  warning: 'warning',
  exceeded: 'danger',
};
