import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {useFlagsInfiniteQuery} from '../../api/flags';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {useGo} from '../../navigation/useGo';

type Props = {night: string};

/** A refused sale's cash is in a drawer and in no figure, so flags matter here. */
export const OpenFlagsNotice = ({night}: Props) => {
  const {t} = useTranslation();
  const go = useGo();
  const range = {from: night, to: night};
  const {currentData} = useFlagsInfiniteQuery({query: range});
  if (!currentData?.pages[0]?.items.length) return null;

  return (
    <RowGroup>
      <MenuRow
        icon={Flag}
        label={t('closeOut.flags.title')}
        detail={t('closeOut.flags.detail')}
        onPress={() => go.to('Flags', range)}
      />
    </RowGroup>
  );
};
