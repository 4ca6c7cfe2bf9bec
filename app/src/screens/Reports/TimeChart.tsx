import type {NightRange} from '@ropeline/core/contract/reports';
import {overTime} from '@ropeline/core/series';
import moment from 'moment';
import type {ComponentProps} from 'react';
import {BarChart} from '../../components/charts/BarChart';
import {useFormat} from '../../store/useFormat';

type Props<Row> = Pick<
  ComponentProps<typeof BarChart>,
  'formatValue' | 'formatTick'
> & {
  name: string;
  range: NightRange;
  rows: Row[];
  heightOf: (row: Row) => number;
};

/** A bar for each night, or for each month of a long range. */
export const TimeChart = <Row extends {night: string}>({
  name,
  range,
  rows,
  heightOf,
  ...formats
}: Props<Row>) => {
  const format = useFormat();
  const {monthly, periods} = overTime(rows, range, heightOf);
  return (
    <BarChart
      {...formats}
      labels={periods.map(({start}) => {
        const day = moment.utc(start);
        return monthly
          ? {short: day.format('MMM ’YY'), full: day.format('MMMM YYYY')}
          : {short: day.format('MMM D'), full: format.night(start)};
      })}
      bars={{name, values: periods.map(period => period.value)}}
    />
  );
};
