import { eventRoutes } from '@shoal/core/contract/events';
import { type Area, implement } from '../platform/area';
import { announceChange, announceEvent } from './announcing';
import { answerEvent, countTurnout, exportAttendees, listAttendees } from './answers';
import { listAssignmentDates } from './assignment-dates';
import { countByDay, listEvents, readEvent } from './calendar';
import { writeCalendarFile } from './calendar-file';
import { cancelEvent, createEvent, updateEvent } from './editing';
import { estimateReach } from './radius';

export const eventsArea: Area = {
  endpoints: implement(eventRoutes, {
    list: listEvents,
    days: countByDay,
    reach: estimateReach,
    create: createEvent,
    get: readEvent,
    update: updateEvent,
    cancel: cancelEvent,
    rsvp: answerEvent,
    turnout: countTurnout,
    attendees: listAttendees,
    attendeesCsv: exportAttendees,
    assignmentDates: listAssignmentDates,
    calendarFile: writeCalendarFile,
  }),
  tasks: [announceEvent, announceChange],
};
