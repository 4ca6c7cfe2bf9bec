import {
  eventFields,
  isInOrder,
  ticketTypeFields,
  type VenueEvent,
} from '@ropeline/core/contract/events';
import {clockTime, night} from '@ropeline/core/contract/fields';
import {hoursOf, spanOf} from '@ropeline/core/eventTimes';
import {fromWallClock, wallClock, type VenueClock} from '@ropeline/core/nights';
import {z} from 'zod';
import type {SchemaForm} from '../../../components/form/useSchemaForm';

/** Null while its field is empty, and required all the same. */
const blankAtFirst = (field: z.ZodInt) => field.nullable().pipe(field);

const typeForm = ticketTypeFields.pick({name: true}).extend({
  priceCents: blankAtFirst(ticketTypeFields.shape.priceCents),
  quantity: blankAtFirst(ticketTypeFields.shape.quantity),
  id: z.string().optional(),
  hasWindow: z.boolean(),
  fromDate: night.nullable(),
  fromTime: clockTime.nullable(),
  untilDate: night.nullable(),
  untilTime: clockTime.nullable(),
});
type TypeValues = z.input<typeof typeForm>;

export const hoursForm = z.object({
  night,
  startTime: clockTime,
  endTime: clockTime,
  endDate: night.nullable(),
});

const refuse = (context: z.RefinementCtx, field: string, message: string) =>
  context.addIssue({code: 'custom', path: [field], message});

const typeFormFor = ({timezone}: VenueClock) =>
  typeForm.transform((type, context) => {
    const instantAt = (edge: 'from' | 'until') => {
      const date = type[`${edge}Date`];
      const time = type[`${edge}Time`];
      if (!type.hasWindow || (!date && !time)) return null;
      if (date && time)
        return fromWallClock(date, time, timezone).toISOString();
      if (date) refuse(context, `${edge}Time`, 'time');
      else refuse(context, `${edge}Date`, 'date');
      return null;
    };
    const {id, name, priceCents, quantity} = type;
    const [saleStart, saleEnd] = [instantAt('from'), instantAt('until')];
    if (!isInOrder(saleStart, saleEnd))
      refuse(context, 'untilDate', 'endBeforeStart');
    return {id, name, priceCents, quantity, saleStart, saleEnd};
  });

/** Takes dates and times on the venue's clock, and gives the API's instants. */
export const eventFormFor = (venue: VenueClock) =>
  eventFields
    .pick({name: true, description: true})
    .extend({...hoursForm.shape, ticketTypes: z.array(typeFormFor(venue))})
    .transform(({name, description, ticketTypes, ...hours}, context) => {
      const {startsAt, endsAt} = spanOf(hours, venue);
      if (!isInOrder(startsAt, endsAt))
        refuse(
          context,
          hours.endDate ? 'endDate' : 'endTime',
          'endBeforeStart',
        );
      return {name, description, ticketTypes, startsAt, endsAt};
    });

export type EventForm = SchemaForm<ReturnType<typeof eventFormFor>>;

export const blankType = (name = ''): TypeValues => ({
  name,
  priceCents: null,
  quantity: null,
  hasWindow: false,
  fromDate: null,
  fromTime: null,
  untilDate: null,
  untilTime: null,
});

export const valuesOf = (event: VenueEvent, venue: VenueClock) => ({
  name: event.name,
  description: event.description,
  ...hoursOf(event, venue),
  ticketTypes: event.ticketTypes.map((type): TypeValues => {
    const {id, name, priceCents, quantity, saleStart, saleEnd} = type;
    const local = (at: string | null) =>
      at ? wallClock(at, venue.timezone) : {date: null, time: null};
    const {date: fromDate, time: fromTime} = local(saleStart);
    const {date: untilDate, time: untilTime} = local(saleEnd);
    const hasWindow = Boolean(saleStart ?? saleEnd);
    return {
      id,
      name,
      priceCents,
      quantity,
      hasWindow,
      fromDate,
      fromTime,
      untilDate,
      untilTime,
    };
  }),
});
