import type {Promoter} from '@ropeline/core/contract/promoters';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {useCan} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {TermsSheet} from './TermsSheet';

export const Terms = ({promoter}: {promoter: Promoter}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const mayEdit = useCan('promoters.manage');
  const [isEditing, setEditing] = useState(false);
  return (
    <Section title={t('promoters.terms.title')}>
      <RowGroup>
        <DetailRow
          label={t('promoters.terms.maxHeads')}
          value={format.count(promoter.maxHeads)}
        />
        <DetailRow
          label={t('promoters.terms.maxComps')}
          value={format.count(promoter.maxComps)}
        />
        <DetailRow
          label={t('promoters.terms.closingTime')}
          value={promoter.closingTime ?? t('promoters.terms.endOfNight')}
        />
        <DetailRow
          label={t('promoters.terms.perArrivalCents')}
          value={format.money(promoter.perArrivalCents)}
        />
        <DetailRow
          label={t('promoters.terms.perTicketCents')}
          value={format.money(promoter.perTicketCents)}
        />
      </RowGroup>
      {mayEdit && (
        <Button
          variant="outlined"
          icon={Pencil}
          label={t('promoters.terms.edit')}
          onPress={() => setEditing(true)}
        />
      )}
      {isEditing && (
        <TermsSheet promoter={promoter} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
};
