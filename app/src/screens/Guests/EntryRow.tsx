import type {GuestEntry} from '@ropeline/core/contract/guests';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {MarkChip} from '../../components/MarkChip';
import {PersonRow} from '../../components/PersonRow';
import {Text} from '../../components/Text';
import {useMember} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {entryTones} from './entryTones';

type Props = {
  entry: GuestEntry;
  selected: boolean;
  onOpen?: (entry: GuestEntry) => void;
};

export const EntryRow = memo(({entry, selected, onOpen}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOwn = useMember().id === entry.promoterMemberId;
  const {phone, promoterName, mark, allTime, comp, compUntil, status} = entry;
  return (
    <PersonRow
      name={entry.name}
      detail={joinDetails(
        !isOwn && promoterName && t('guests.via', {name: promoterName}),
        entry.note,
        phone && format.phone(phone),
      )}
      badges={
        (mark || allTime || comp) && (
          <>
            {mark && <MarkChip kind={mark.kind} />}
            {allTime && (
              <Chip tone="blue" icon={Repeat} label={t('guests.allTime')} />
            )}
            {comp && (
              <Chip
                tone="green"
                label={
                  compUntil
                    ? t('guests.freeUntil', {time: compUntil})
                    : t('guests.comp')
                }
              />
            )}
          </>
        )
      }
      trailing={
        <>
          <Chip
            tone={entryTones[status]}
            label={t('guests.arrivals', {
              arrived: entry.arrivedCount,
              size: entry.partySize,
            })}
          />
          {status !== 'expected' && (
            <Text variant="caption" tone="secondary">
              {t(`guests.status.${status}`)}
            </Text>
          )}
        </>
      }
      selected={selected}
      onPress={onOpen && (() => onOpen(entry))}
    />
  );
});
