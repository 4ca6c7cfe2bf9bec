import {orderRoutes} from '@ropeline/core/contract/orders';
import {refundRoutes} from '@ropeline/core/contract/refunds';
import {ticketRoutes} from '@ropeline/core/contract/tickets';
import {addEndpoints, mutation, pagedQuery, query} from './api';

export const {
  useBuyersInfiniteQuery,
  useTicketQuery,
  useVoidTicketMutation,
  useRefundTicketMutation,
  useCompTicketsMutation,
  useResendTicketMutation,
  useTextTicketMutation,
} = addEndpoints(build => ({
  buyers: pagedQuery(build, ticketRoutes.list),
  ticket: query(build, ticketRoutes.read),
  voidTicket: mutation(build, ticketRoutes.void),
  refundTicket: mutation(build, refundRoutes.ticket),
  compTickets: mutation(build, orderRoutes.comp),
  resendTicket: mutation(build, orderRoutes.resend),
  textTicket: mutation(build, orderRoutes.text),
}));
