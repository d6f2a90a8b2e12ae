import { toCalendarDate, type CalendarDate } from '@/domain/dates/calendar';
import type { DeviceAdapters } from '@/platform/appDependencies';
import type { Repositories } from '@/repositories/repositories';

/** The first parameter of every service function. */
export interface ServiceContext extends DeviceAdapters {
  repositories: Repositories;
}

export function getToday(context: ServiceContext): CalendarDate {
  return toCalendarDate(context.getCurrentTime());
}
