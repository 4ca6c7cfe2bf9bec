import {finished} from 'node:stream';
import {dashboardRoutes} from '@ropeline/core/contract/dashboard';
import {exportFileName, reportRoutes} from '@ropeline/core/contract/reports';
import {sendCsv} from '../http/csv';
import {HttpError} from '../http/errors';
import type {Feature} from '../services';
import {givingWayTo} from './givingWay';
import {readDashboard} from './readDashboard';
import {readReport} from './readReport';
import {rowExports} from './rowExports';
import {summaryExports} from './summaryExports';

const EXPORTS_AT_ONCE = 3;
const STALLED_DOWNLOAD_MS = 60_000;

export const reports: Feature = ({serve, services: {db, nudges}}) => {
  serve(dashboardRoutes.read, ({actor, query}) =>
    readDashboard(db, actor, query.night),
  );
  serve(reportRoutes.read, ({actor: {venue, now}, query}) =>
    readReport(db, {venue, ...query}, now),
  );

  const givingWay = givingWayTo(nudges);
  // A venue's id, once for each of its downloads under way.
  const exporting: string[] = [];
  serve(reportRoutes.export, async ({actor, params: {name}, query, reply}) => {
    const {venue, now} = actor;
    if (exporting.filter(id => id === venue.id).length >= EXPORTS_AT_ONCE) {
      throw new HttpError(
        429,
        'too_many_exports',
        'Other exports are still running. Try again when one has finished.',
      );
    }
    exporting.push(venue.id);
    reply.raw.setTimeout(STALLED_DOWNLOAD_MS);
    finished(reply.raw, () => exporting.splice(exporting.indexOf(venue.id), 1));

    const scope = {venue, ...query};
    const files = {...summaryExports(db, scope, now), ...rowExports(db, scope)};
    return sendCsv(
      reply,
      exportFileName(name, query),
      givingWay(await files[name]()),
    );
  });
};
