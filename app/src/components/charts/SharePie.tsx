import {useTranslation} from 'react-i18next';
import {chartColours} from '../../constants/chartColours';
import {PieChart} from './PieChart';

type Part = keyof typeof chartColours;

type Props<Key extends Part> = {
  label: string;
  parts: readonly Key[];
  sizeOf: (part: Key) => number;
  formatValue: (value: number) => string;
};

/** A pie of known parts, each with the name and colour that it has everywhere. */
export const SharePie = <Key extends Part>({
  parts,
  sizeOf,
  ...chart
}: Props<Key>) => {
  const {t} = useTranslation();
  return (
    <PieChart
      {...chart}
      slices={parts.map(part => ({
        label: t(`reports.parts.${part as Part}`),
        value: sizeOf(part),
        colour: chartColours[part],
      }))}
    />
  );
};
