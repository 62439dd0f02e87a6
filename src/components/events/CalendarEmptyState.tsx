import { isStaff } from '@shoal/core/rules/access';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CalendarFilters } from '@/hooks/events';
import { useUser } from '@/stores/session';

function getCallToAction(
  isStaffUser: boolean,
  { day, everywhere }: CalendarFilters,
): { message: string; action: Action } {
  if (isStaffUser) {
    return {
      message: 'Invite the members of a pool who live near a venue.',
      action: { label: 'Create an event', href: { pathname: '/edit-event', params: { day } } },
    };
  }
  return everywhere
    ? {
        message: 'Events come from the pools that you have joined.',
        action: { label: 'Find a pool', href: '/pools' },
      }
    : {
        message: 'Your pools have planned nothing near you.',
        action: { label: 'Look further away', onPress: () => router.setParams({ everywhere: 'yes' }) },
      };
}

export function CalendarEmptyState(filters: CalendarFilters): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  return (
    <EmptyState
      icon={Calendar}
      title={filters.day ? 'No events on this day' : 'No events this month'}
      {...getCallToAction(isStaffUser, filters)}
    />
  );
}
