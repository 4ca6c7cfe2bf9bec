import {eventRoutes} from '@ropeline/core/contract/events';
import {refundRoutes} from '@ropeline/core/contract/refunds';
import {addEndpoints, mutation, pagedQuery, query} from './api';

export const {
  useEventsInfiniteQuery,
  useEventQuery,
  useCreateEventMutation,
  useEditEventMutation,
  useDeleteEventMutation,
  usePublishEventMutation,
  useCloseEventMutation,
  useCopyEventMutation,
  useCancelEventMutation,
  useRefundEventMutation,
  useEventRefundsQuery,
} = addEndpoints(build => ({
  events: pagedQuery(build, eventRoutes.list),
  event: query(build, eventRoutes.read),
  createEvent: mutation(build, eventRoutes.create),
  editEvent: mutation(build, eventRoutes.edit),
  deleteEvent: mutation(build, eventRoutes.remove),
  publishEvent: mutation(build, eventRoutes.publish),
  closeEvent: mutation(build, eventRoutes.close),
  copyEvent: mutation(build, eventRoutes.copy),
  cancelEvent: mutation(build, refundRoutes.cancelEvent),
  refundEvent: mutation(build, refundRoutes.refundEvent),
  eventRefunds: query(build, refundRoutes.eventProgress),
}));
