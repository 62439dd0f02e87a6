import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import { isStaff } from '@shoal/core/rules/access';
import { type Answer, daysOf } from '@shoal/core/rules/events';
import { groupBy } from '@shoal/core/rules/groups';
import { monthOf } from '@shoal/core/rules/periods';
import { isInRadius, roundReach } from '@shoal/core/rules/radius';
import { listAssignments, listBoundaries } from './assignments';
import { buildPage, defineEndpoint, isInRange, matchesFilter, type RequestContext } from './endpoint';
import { sendNoticeOnce } from './notices';
import { getOwnCompany, listMemberIds, listOwnPoolIds, validateOwnPools } from './relationships';
import type { Row } from './store';

type EventAudience = Pick<PoolEvent, 'pool_id' | 'city' | 'lat' | 'lng' | 'radius_km'>;

function getVisibleEvent({ store, caller }: RequestContext, id: string): Row<'events'> {
  return store.events.getRow(id, ({ pool_id }) => listOwnPoolIds(store, caller).includes(pool_id));
}

function buildEventResponse({ store, caller }: RequestContext, event: Row<'events'>): PoolEvent {
  return {
    ...event,
    ...daysOf(event, event.time_zone),
    company_name: store.companies.getRow(event.company_id).name,
    pool_name: store.pools.getRow(event.pool_id).name,
    revision: 0,
    cancelled_at: null,
    answer: event.answersByUserId.get(caller.id) ?? null,
  };
}

function listCalendarEvents(context: RequestContext, { everywhere }: { everywhere: boolean }): PoolEvent[] {
  const { store, caller } = context;
  return store.events
    .listRows(({ pool_id }) => listOwnPoolIds(store, caller).includes(pool_id))
    .filter((event) => everywhere || isStaff(caller.role) || isInRadius(caller, event))
    .map((event) => buildEventResponse(context, event))
    .sort((left, right) => Date.parse(left.starts_at) - Date.parse(right.starts_at));
}

function listRecipientIds(context: RequestContext, audience: EventAudience): string[] {
  const { store } = context;
  validateOwnPools(context, [audience.pool_id]);
  return listMemberIds(store, [audience.pool_id]).filter((id) =>
    isInRadius(store.users.getRow(id), audience),
  );
}

export const eventEndpoints = [
  defineEndpoint(eventRoutes.list, (input, context) => {
    const events = listCalendarEvents(context, input)
      .filter(
        ({ starts_on, ends_on }) =>
          ends_on >= (input.from ?? context.today) && isInRange(starts_on, { to: input.to }),
      )
      .filter(
        ({ pool_id, answer }) => matchesFilter(pool_id, input.pool_id) && matchesFilter(answer, input.answer),
      );
    return buildPage(events, input);
  }),

  defineEndpoint(eventRoutes.days, (input, context) => {
    const events = listCalendarEvents(context, input).filter(({ starts_on }) =>
      isInRange(starts_on, monthOf(input.month_of)),
    );
    return {
      days: [...groupBy(events, ({ starts_on }) => starts_on)].map(([date, rows]) => ({
        date,
        events: rows.length,
      })),
    };
  }),

  defineEndpoint(eventRoutes.get, ({ id }, context) =>
    buildEventResponse(context, getVisibleEvent(context, id)),
  ),

  defineEndpoint(eventRoutes.reach, (audience, context) => ({
    members: roundReach(listRecipientIds(context, audience).length),
  })),

  defineEndpoint(eventRoutes.create, (fields, context) => {
    const company = getOwnCompany(context);
    const recipientIds = listRecipientIds(context, fields);
    const event = context.store.events.insertRow({
      ...fields,
      company_id: company.id,
      time_zone: fields.time_zone ?? company.time_zone,
      answersByUserId: new Map(),
    });
    for (const userId of recipientIds) {
      sendNoticeOnce(context, userId, {
        topic: 'events',
        title: `New event: ${event.title}`,
        body: event.venue,
        link: `/events/${event.id}`,
      });
    }
    return buildEventResponse(context, event);
  }),

  defineEndpoint(eventRoutes.rsvp, ({ id, answer }, context) => {
    getVisibleEvent(context, id).answersByUserId.set(context.caller.id, answer);
    return { event_id: id, user_id: context.caller.id, answer };
  }),

  defineEndpoint(eventRoutes.turnout, ({ id }, context) => {
    const countByAnswer: Record<Answer, number> = { going: 0, maybe: 0, no: 0 };
    for (const answer of getVisibleEvent(context, id).answersByUserId.values()) countByAnswer[answer] += 1;
    return countByAnswer;
  }),

  defineEndpoint(eventRoutes.attendees, (input, context) => {
    const attendees = [...getVisibleEvent(context, input.id).answersByUserId]
      .filter(([, answer]) => answer === input.answer)
      .map(([user_id]) => ({ ...context.store.users.getRow(user_id), user_id, answered_at: context.now }));
    return buildPage(attendees, input);
  }),

  defineEndpoint(eventRoutes.assignmentDates, (_input, context) => {
    const dates = listAssignments(context).flatMap((assignment) => {
      const { id, job_title, time_zone } = assignment;
      const link = isStaff(context.caller.role) ? `/assignments/${id}` : `/work?assignment=${id}`;
      return listBoundaries(assignment).map((boundary) => ({
        ...boundary,
        time_zone,
        subject: job_title,
        link,
      }));
    });
    return { dates: dates.filter(({ date }) => date >= context.today) };
  }),
];
