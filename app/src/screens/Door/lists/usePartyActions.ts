import type {DoorEntry} from '@ropeline/core/contract/doorRows';
import {coverInForce} from '@ropeline/core/door/offers';
import {headsDue, type Party} from '@ropeline/core/door/parties';
import {MINUTE_MS} from '@ropeline/core/nights';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {toast} from '../../../components/toast';
import {useDevice} from '../../../device/useDevice';
import {useNow, useTonight} from '../../../store/clock';
import {useCan} from '../../../store/hooks';
import {useHub} from '../hub/useHub';
import {useSaving} from '../hub/useSaving';
import {useAdmit} from '../scan/useAdmit';
import {useDoorEvents} from '../scan/useDoorEvents';
import type {ShownParty} from './describeParty';

export type RowAction = 'open' | 'arrive' | 'undo';
export type PartyStep = {
  name: 'details' | 'arrival' | 'charge' | 'edit';
  party: Party;
};

/** Leads a party from a swipe, through how many came, to its cover. */
export const usePartyActions = () => {
  const {t} = useTranslation();
  const {door, book} = useHub();
  const {feedback} = useDevice();
  const night = useTonight();
  const now = useNow(MINUTE_MS);
  const mayCharge = useCan('door.charge');
  const saving = useSaving();
  const admit = useAdmit(useDoorEvents().eventIds);
  const [step, setStep] = useState<PartyStep | null>(null);
  const busyIds = useRef(new Set<string>());

  const show = (name: PartyStep['name'], party: Party) => {
    Keyboard.dismiss();
    setStep({name, party});
  };

  /** A second tap that comes before the first is saved counts for nothing. */
  const once = async ({row: {id}}: Party, act: () => Promise<unknown>) => {
    setStep(null);
    if (busyIds.current.has(id)) return;
    busyIds.current.add(id);
    await act().finally(() => busyIds.current.delete(id));
  };

  // With no cover set, Charge opens to say so.
  const opensCharge = (entry: DoorEntry) =>
    headsDue(book, entry, night) > 0 ||
    (!entry.comp && !coverInForce(book, 'guest_list', now));

  const letIn = (party: Party, count: number) =>
    once(party, async () => {
      const {source, row} = party;
      if (source === 'ticket') return admit.byId(row.id);
      const saved = await saving(
        door.arrive(source, row.id, count),
        'admitted',
      );
      if (saved && mayCharge && source === 'guest_list' && opensCharge(row))
        show('charge', party);
    });

  const arrive = ({party, name, awaited, mark}: ShownParty) => {
    const isBanned = mark?.kind === 'banned';
    if (awaited === 0 || isBanned) feedback.signal('warning');
    if (awaited === 0) toast.info(t('door.party.nobodyAwaited'), name);
    else if (awaited > 1 || isBanned) show('arrival', party);
    else letIn(party, 1);
  };

  const undo = ({party, name, undoableId, arrived}: ShownParty) =>
    once(party, async () => {
      if (undoableId) {
        if (await saving(door.undo(undoableId)))
          toast.success(t('door.undone'), name);
      } else if (arrived > 0) {
        toast.info(
          t('queue.refusals.undo_too_late'),
          t('door.party.tooLateHint'),
        );
      }
    });

  // Rows get one function that never changes, so that they stay memoised.
  const actions = {
    arrive,
    undo,
    open: ({party}: ShownParty) => show('details', party),
  };
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });
  const onAction = useCallback(
    (action: RowAction, shown: ShownParty) =>
      void latest.current[action](shown),
    [],
  );

  return {step, show, close: () => setStep(null), letIn, onAction};
};

export type PartyActions = ReturnType<typeof usePartyActions>;
