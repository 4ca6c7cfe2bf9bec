import {promoterRoutes} from '@ropeline/core/contract/promoters';
import {sendCsv} from '../http/csv';
import type {Feature} from '../services';
import {ownAllowance} from './allowance';
import {payoutsCsv, promoterEarnings} from './earnings';
import {readPromoter, setTerms} from './terms';
import {ticketLinks} from './ticketLinks';

export const promoters: Feature = ({serve, services}) => {
  const {db} = services;
  serve(promoterRoutes.report, ({actor, query}) =>
    promoterEarnings(db, actor, query),
  );
  serve(promoterRoutes.export, async ({actor, query, reply}) =>
    sendCsv(
      reply,
      `payouts-${query.from}-to-${query.to}.csv`,
      payoutsCsv(await promoterEarnings(db, actor, query), actor),
    ),
  );
  serve(promoterRoutes.read, async ({actor, params}) => ({
    ...(await readPromoter(db, actor, params.id)),
    links: await ticketLinks(services, actor, params.id),
  }));
  serve(promoterRoutes.setTerms, ({actor, params, body}) =>
    setTerms(services, actor, params.id, body),
  );
  serve(promoterRoutes.allowance, ({actor, query}) =>
    ownAllowance(db, actor, query.night),
  );
};
