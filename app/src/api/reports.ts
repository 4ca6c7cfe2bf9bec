import {dashboardRoutes} from '@ropeline/core/contract/dashboard';
import {reportRoutes} from '@ropeline/core/contract/reports';
import {addEndpoints, api, query} from './api';

export const {useDashboardQuery} = addEndpoints(build => ({
  dashboard: query(build, dashboardRoutes.read),
}));

// Not kept live: a year's report is too heavy to read again after every scan.
export const {useReportQuery} = api.injectEndpoints({
  endpoints: build => ({report: query(build, reportRoutes.read)}),
});
