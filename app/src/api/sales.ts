import {refundRoutes} from '@ropeline/core/contract/refunds';
import {saleRoutes} from '@ropeline/core/contract/sales';
import {addEndpoints, mutation, pagedQuery, query} from './api';

export const {useSalesInfiniteQuery, useSaleQuery, useRefundSaleMutation} =
  addEndpoints(build => ({
    sales: pagedQuery(build, saleRoutes.list),
    sale: query(build, saleRoutes.read),
    refundSale: mutation(build, refundRoutes.sale),
  }));
