import {customerRoutes} from '@ropeline/core/contract/customers';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {eraseCustomer} from './eraseCustomer';
import {readHistory} from './history';
import {setMark} from './marks';
import {findCustomer, listCustomers, lookUpCustomer} from './readCustomers';

export const customers: Feature = ({serve, services}) => {
  const {db} = services;
  serve(customerRoutes.list, ({actor, query}) =>
    listCustomers(db, actor, query),
  );
  serve(customerRoutes.lookUp, ({actor, query}) =>
    lookUpCustomer(db, actor, query),
  );
  serve(customerRoutes.read, ({actor, params}) =>
    findCustomer(db, actor, params.id),
  );
  serve(customerRoutes.history, ({actor, params, query}) =>
    readHistory(db, actor, params.id, query.after),
  );
  serve(customerRoutes.mark, ({actor, params, body}) =>
    ok(setMark(services, actor, params.id, body)),
  );
  serve(customerRoutes.unmark, ({actor, params}) =>
    ok(setMark(services, actor, params.id, null)),
  );
  serve(customerRoutes.erase, ({actor, params}) =>
    ok(eraseCustomer(services, actor, params.id)),
  );
};
