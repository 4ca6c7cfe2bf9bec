import {saleRoutes} from '@ropeline/core/contract/sales';
import type {Feature} from '../services';
import {listSales, readSale} from './readSales';

export const sales: Feature = ({serve, services: {db}}) => {
  serve(saleRoutes.list, ({actor, query}) => listSales(db, actor, query));
  serve(saleRoutes.read, ({actor, params}) => readSale(db, actor, params.id));
};
