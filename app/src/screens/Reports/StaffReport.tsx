import type {Report} from '@ropeline/core/contract/reports';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {Columns} from '../../components/Columns';
import {Stack} from '../../components/Stack';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {FigureTable} from './FigureTable';

export const StaffReport = ({
  report: {from, to, staff, servers, flags},
}: {
  report: Report;
}) => {
  const {t} = useTranslation();
  const go = useGo();
  const {count, money} = useFormat();
  return (
    <Stack>
      <FiguresCard
        title={t('reports.staff.door')}
        detail={t('reports.staff.doorNote')}
        empty={staff.length === 0 && t('reports.staff.noDoor')}>
        <FigureTable
          headings={[
            t('reports.staff.checkIns'),
            t('reports.staff.undos'),
            t('reports.staff.sales'),
            t('reports.discounts'),
            t('reports.refunds'),
            t('reports.revenue'),
          ]}
          rows={staff.map(member => ({
            key: member.id,
            name: member.name,
            figures: [
              count(member.checkIns),
              count(member.undos),
              count(member.sales),
              money(member.discountCents),
              money(member.refundCents),
              money(member.revenueCents),
            ],
          }))}
        />
      </FiguresCard>
      <Columns max={2}>
        <FiguresCard
          title={t('reports.staff.servers')}
          detail={t('reports.staff.serversNote')}
          empty={servers.length === 0 && t('reports.staff.noServers')}>
          <FigureTable
            headings={[
              t('reports.staff.tables'),
              t('reports.staff.covers'),
              t('reports.staff.minimums'),
            ]}
            rows={servers.map(server => ({
              key: server.id,
              name: server.name,
              figures: [
                count(server.tables),
                count(server.covers),
                money(server.minSpendCents),
              ],
            }))}
          />
        </FiguresCard>
        <FiguresCard
          title={t('reports.staff.flags')}
          detail={t('reports.staff.flagsNote')}
          action={
            <Button
              variant="quiet"
              size="small"
              label={t('reports.staff.review')}
              onPress={() => go.to('Flags', {from, to})}
            />
          }
          empty={flags.length === 0 && t('reports.staff.noFlags')}>
          <FigureTable
            headings={[t('terms.fields.total'), t('reports.staff.open')]}
            rows={flags.map(({kind, total, open}) => ({
              key: kind,
              name: t(`flags.kinds.${kind}`),
              figures: [count(total), count(open)],
            }))}
          />
        </FiguresCard>
      </Columns>
    </Stack>
  );
};
