import type {DoorSale} from '@ropeline/core/contract/doorRows';
import {MINUTE_MS} from '@ropeline/core/nights';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {QueueSheet} from '../queue/QueueSheet';
import type {ScanOutcome} from '../scan/scanOutcome';
import {ScanResult} from '../scan/ScanResult';
import {HubHeader} from './HubHeader';
import {LiveCounter} from './LiveCounter';
import {HubContext, type HubState} from './useHub';

type Props = Pick<HubState, 'door' | 'book'> & {children: ReactNode};

export const Hub = ({door, book, children}: Props) => {
  const [isCovered, setCovered] = useState(false);
  const [outcome, showOutcome] = useState<ScanOutcome | null>(null);
  const [lastSale, setLastSale] = useState<DoorSale | null>(null);
  const hub = useMemo(
    () => ({door, book, isCovered, showOutcome, lastSale, setLastSale}),
    [door, book, isCovered, lastSale],
  );

  useEffect(() => {
    if (!lastSale) return;
    const timer = setTimeout(() => setLastSale(null), MINUTE_MS);
    return () => clearTimeout(timer);
  }, [lastSale]);

  // A scan's result must not wait for the header to be drawn again.
  const header = useMemo(
    () => (
      <HubHeader onOpenQueue={() => setCovered(true)}>
        <LiveCounter />
      </HubHeader>
    ),
    [],
  );

  return (
    <HubContext value={hub}>
      <KeyboardAvoidingView behavior="padding" style={styles.hub}>
        {header}
        {children}
      </KeyboardAvoidingView>
      {outcome && <ScanResult outcome={outcome} />}
      {isCovered && <QueueSheet onClose={() => setCovered(false)} />}
    </HubContext>
  );
};

const styles = StyleSheet.create({hub: {flex: 1}});
