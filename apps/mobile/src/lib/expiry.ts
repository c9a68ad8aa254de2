import type { Project } from '@whozit/api-client';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isAfter } from 'date-fns/isAfter';

import { formatCount } from './plural';

/** Marks a result past its `expiresAt` as expired, which a cached row would not show. */
export function applyExpiry(project: Project, now: Date): Project {
  const isOverdue =
    project.status === 'ready' && project.result && !isAfter(project.result.expiresAt, now);
  return isOverdue ? { ...project, status: 'expired' } : project;
}

export function countDaysLeft(expiresAt: string, now: Date): number {
  return Math.max(differenceInCalendarDays(expiresAt, now), 0);
}

export function formatDaysLeft(dayCount: number): string {
  return dayCount === 0 ? 'Expires today' : `${formatCount(dayCount, 'day')} left`;
}
