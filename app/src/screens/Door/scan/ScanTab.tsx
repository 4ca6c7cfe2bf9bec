import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Passages} from '../hub/Passages';
import {TabFrame} from '../hub/TabFrame';
import {useHub} from '../hub/useHub';
import {PartyList} from '../lists/PartyList';
import {CodeBox} from './CodeBox';
import {EventsLine} from './EventsLine';
import {EventsSheet} from './EventsSheet';
import {useAdmit} from './useAdmit';
import {useDoorEvents} from './useDoorEvents';
import {Viewfinder} from './Viewfinder';

export const ScanTab = () => {
  const {t} = useTranslation();
  const {isCovered} = useHub();
  const isFocused = useIsFocused();
  const events = useDoorEvents();
  const admit = useAdmit(events.eventIds);
  const [choosing, setChoosing] = useState(false);
  const [searching, setSearching] = useState(false);

  if (!events.isRead) return null;
  if (searching) {
    return (
      <PartyList
        autoFocus
        parties={[]}
        empty={
          <EmptyState
            picture="search"
            title={t('door.search.open')}
            message={t('door.search.hint')}
          />
        }
        action={
          <IconButton
            icon={ScanLine}
            variant="main"
            label={t('door.search.close')}
            onPress={() => setSearching(false)}
          />
        }
      />
    );
  }

  const asking = choosing || events.mustAsk;
  const listening = isFocused && !isCovered && !asking;
  return (
    <TabFrame
      controls={
        <>
          <EventsLine events={events} onChange={() => setChoosing(true)} />
          <Inline gap={8}>
            <CodeBox listening={listening} onCode={admit.byCode} />
            <IconButton
              icon={Search}
              label={t('door.search.open')}
              onPress={() => setSearching(true)}
            />
          </Inline>
          <Passages />
        </>
      }>
      <Viewfinder
        active={isFocused}
        listening={listening}
        onCode={admit.byCode}
      />
      {asking && isFocused && !isCovered && (
        <EventsSheet events={events} onClose={() => setChoosing(false)} />
      )}
    </TabFrame>
  );
};
