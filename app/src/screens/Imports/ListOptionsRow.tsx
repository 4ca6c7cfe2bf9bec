import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DateTimeBox} from '../../components/form/DateTimeBox';
import {MenuRow} from '../../components/MenuRow';
import {Sheet} from '../../components/Sheet';
import {SwitchRow} from '../../components/SwitchRow';
import {joinDetails} from '../../utils/format';
import {PromoterBox} from '../Promoters/PromoterBox';
import {useStaffOptions} from '../Staff/useStaffOptions';

export type ListOptions = {
  promoterMemberId: string | null;
  comp: boolean;
  compUntil: string | null;
  skipBanned: boolean;
};

type Props = {
  options: ListOptions;
  hasBanned: boolean;
  onChange: (options: ListOptions) => void;
};

/** What holds for every party of an imported list. */
export const ListOptionsRow = ({options, hasBanned, onChange}: Props) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const {promoterMemberId, comp, compUntil, skipBanned} = options;
  const promoters = useStaffOptions('promoter', promoterMemberId) ?? [];
  const promoter = promoters.find(({value}) => value === promoterMemberId);
  const change = (changes: Partial<ListOptions>) =>
    onChange({...options, ...changes});
  const close = () => setOpen(false);

  return (
    <>
      <MenuRow
        icon={SlidersHorizontal}
        label={t('imports.guests.options')}
        detail={joinDetails(
          promoters.length > 0 &&
            (promoter?.label ?? t('imports.guests.noPromoter')),
          t(comp ? 'imports.guests.allComp' : 'imports.guests.someComp'),
          compUntil && t('guests.freeUntil', {time: compUntil}),
        )}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('imports.guests.options')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}>
          <PromoterBox
            value={promoterMemberId}
            onChange={id => change({promoterMemberId: id})}
          />
          <SwitchRow
            label={t('imports.guests.allComp')}
            hint={t('imports.guests.allCompHint')}
            value={comp}
            onChange={isOn => change({comp: isOn})}
          />
          <DateTimeBox
            mode="time"
            label={t('guests.fields.compUntil')}
            hint={t('guests.fields.compUntilHint')}
            optional
            value={compUntil}
            onChange={time => change({compUntil: time})}
          />
          {hasBanned && (
            <SwitchRow
              label={t('imports.guests.skipBanned')}
              value={skipBanned}
              onChange={isOn => change({skipBanned: isOn})}
            />
          )}
        </Sheet>
      )}
    </>
  );
};
