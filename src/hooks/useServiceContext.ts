import { createContext } from 'react';

import type { CalendarDate } from '@/domain/dates/calendar';
import { getToday, type ServiceContext } from '@/services/serviceContext';

import { useRequiredContext } from './useRequiredContext';

export const ServiceContextProvider = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  return useRequiredContext(ServiceContextProvider, 'ServiceContextProvider');
}

export function useToday(): CalendarDate {
  return getToday(useServiceContext());
}
