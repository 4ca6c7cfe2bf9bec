import {refundRoutes} from '@ropeline/core/contract/refunds';
import {saleRoutes} from '@ropeline/core/contract/sales';
import {api, mutation, pagedQuery, query} from './api';

export const {useSalesInfiniteQuery, useSaleQuery, useRefundSaleMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      sales: pagedQuery(build, saleRoutes.list),
      sale: query(build, saleRoutes.read),
      refundSale: mutation(build, refundRoutes.sale),
    }),
  });
