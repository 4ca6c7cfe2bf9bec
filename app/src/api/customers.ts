import {customerRoutes} from '@ropeline/core/contract/customers';
import {addEndpoints, mutation, pagedQuery, query} from './api';

export const {
  useCustomersInfiniteQuery,
  useCustomerByPhoneQuery,
  useCustomerQuery,
  useCustomerHistoryInfiniteQuery,
  useMarkCustomerMutation,
  useUnmarkCustomerMutation,
  useEraseCustomerMutation,
} = addEndpoints(build => ({
  customers: pagedQuery(build, customerRoutes.list),
  customerByPhone: query(build, customerRoutes.lookUp),
  customer: query(build, customerRoutes.read),
  customerHistory: pagedQuery(build, customerRoutes.history),
  markCustomer: mutation(build, customerRoutes.mark),
  unmarkCustomer: mutation(build, customerRoutes.unmark),
  eraseCustomer: mutation(build, customerRoutes.erase),
}));
