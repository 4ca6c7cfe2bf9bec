import {dashboardRoutes} from '@ropeline/core/contract/dashboard';
import {reportRoutes} from '@ropeline/core/contract/reports';
import {api, query} from './api';

export const {useDashboardQuery, useReportQuery} = api
  .injectEndpoints({
    endpoints: build => ({
      dashboard: query(build, dashboardRoutes.read),
      report: query(build, reportRoutes.read),
    }),
  })
  // A year's report is too heavy to read again after every scan.
  .enhanceEndpoints({endpoints: {report: {providesTags: []}}});
