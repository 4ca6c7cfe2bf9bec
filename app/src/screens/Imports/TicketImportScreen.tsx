import {importRoutes, type TicketRow} from '@ropeline/core/contract/imports';
import {isToSave, markRepeatedTickets} from '@ropeline/core/imports/rows';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useEventQuery} from '../../api/events';
import {callApi} from '../../api/http';
import {Chip} from '../../components/Chip';
import type {RouteProps} from '../../navigation/screens';
import {joinDetails} from '../../utils/format';
import {ImportFlow} from './ImportFlow';
import {useImport} from './useImport';

export const TicketImportScreen = ({route}: RouteProps<'TicketImport'>) => {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const {currentData: event} = useEventQuery({params: {id: eventId}});
  const job = useImport<TicketRow>({
    kind: 'tickets',
    preview: rows =>
      callApi(importRoutes.previewTickets, {body: {eventId, rows}}),
    save: rows => callApi(importRoutes.saveTickets, {body: {eventId, rows}}),
    markRepeats: markRepeatedTickets,
  });

  const chosen = useMemo(() => (job.rows ?? []).filter(isToSave), [job.rows]);
  const updates = chosen.filter(row => row.outcome === 'changed').length;
  const refunded = chosen.filter(row => row.refunded).length;

  return (
    <ImportFlow
      job={job}
      subtitle={event?.name}
      chosen={chosen}
      chosenDetail={joinDetails(
        updates > 0 && t('imports.tickets.updates', {count: updates}),
        refunded > 0 && t('imports.tickets.refundedCount', {count: refunded}),
      )}
      lookOf={row => ({
        detail: joinDetails(row.code, row.typeName),
        badge: row.refunded && (
          <Chip tone="red" label={t('imports.tickets.refunded')} />
        ),
      })}
    />
  );
};
