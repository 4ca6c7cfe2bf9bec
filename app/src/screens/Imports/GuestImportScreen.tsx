import {importRoutes, type GuestRow} from '@ropeline/core/contract/imports';
import {isToSave, markRepeatedGuests} from '@ropeline/core/imports/rows';
import {headsOf, overrunOf} from '@ropeline/core/promoters';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {callApi} from '../../api/http';
import {Chip} from '../../components/Chip';
import {useNightParam} from '../../navigation/useNightParam';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {useAllowance} from '../Promoters/useAllowance';
import {ImportFlow} from './ImportFlow';
import {ListOptionsRow, type ListOptions} from './ListOptionsRow';
import {useImport} from './useImport';

export const GuestImportScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const [night] = useNightParam();
  const allowance = useAllowance(night);
  const [options, setOptions] = useState<ListOptions>({
    promoterMemberId: null,
    comp: false,
    compUntil: null,
    skipBanned: true,
  });
  const {skipBanned, ...forAll} = options;

  const job = useImport<GuestRow>({
    kind: 'guests',
    preview: rows => callApi(importRoutes.previewGuests, {body: {night, rows}}),
    save: rows =>
      callApi(importRoutes.saveGuests, {body: {...forAll, night, rows}}),
    markRepeats: markRepeatedGuests,
  });

  const chosen = useMemo(
    () =>
      (job.rows ?? []).filter(
        row => isToSave(row) && !(skipBanned && row.banned),
      ),
    [job.rows, skipBanned],
  );
  const {people, comps} = headsOf(chosen);
  const heads = {people, comps: options.comp ? people : comps};
  // Once some rows are saved, the allowance already counts them.
  const overrun =
    allowance && job.savedCount === 0 ? overrunOf(allowance, heads) : null;

  return (
    <ImportFlow
      job={job}
      subtitle={format.night(night)}
      chosen={chosen}
      chosenDetail={joinDetails(
        t('terms.counts.people', {count: people}),
        heads.comps > 0 && t('terms.counts.comps', {count: heads.comps}),
      )}
      obstacle={
        allowance &&
        overrun &&
        t(`imports.guests.over.${overrun}`, {...allowance, ...heads})
      }
      options={
        <ListOptionsRow
          options={options}
          hasBanned={Boolean(job.rows?.some(row => row.banned))}
          onChange={setOptions}
        />
      }
      lookOf={row => ({
        detail: joinDetails(
          t('terms.counts.people', {count: row.partySize}),
          row.phone && format.phone(row.phone),
          row.note,
        ),
        badge: (row.comp || options.comp) && (
          <Chip tone="green" label={t('guests.comp')} />
        ),
        isSkipped: skipBanned && row.banned && isToSave(row),
      })}
    />
  );
};
