import {headcount} from '@ropeline/core/door/headcount';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {useTonight} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {useHub, useLiveBook} from './useHub';
import {useSaving} from './useSaving';

/** Out and Back in, for a venue that has a capacity to keep. */
export const Passages = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const {door} = useHub();
  const book = useLiveBook();
  const saving = useSaving();
  const {inside, out} = headcount(book, useTonight());
  if (!book.venue.capacity) return null;

  return (
    <Inline gap={8}>
      <Button
        variant="outlined"
        icon={LogOut}
        label={t('door.counter.out')}
        disabled={inside === 0}
        onPress={() => saving(door.pass(-1))}
        style={styles.half}
      />
      <Button
        variant="outlined"
        icon={LogIn}
        label={t(out ? 'door.counter.backInOf' : 'door.counter.backIn', {
          out: format.count(out),
        })}
        spokenLabel={t('door.counter.backIn')}
        disabled={out === 0}
        onPress={() => saving(door.pass(1))}
        style={styles.half}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({half: {flex: 1, paddingHorizontal: 8}});
