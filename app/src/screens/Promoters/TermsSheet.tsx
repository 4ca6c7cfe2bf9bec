import {promoterTerms, type Promoter} from '@ropeline/core/contract/promoters';
import {useTranslation} from 'react-i18next';
import {useSetPromoterTermsMutation} from '../../api/promoters';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/MoneyField';
import {NumberField} from '../../components/form/NumberField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';

type Props = {promoter: Promoter; onClose: () => void};

export const TermsSheet = ({promoter, onClose}: Props) => {
  const {t} = useTranslation();
  const [setTerms] = useSetPromoterTermsMutation();
  const form = useSchemaForm({
    schema: promoterTerms,
    defaults: promoter,
    onSubmit: async (_values, changes) => {
      const body = {...promoterTerms.parse(promoter), ...changes};
      await setTerms({params: {id: promoter.id}, body}).unwrap();
      toast.success(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={promoter.displayName}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <Columns minWidth={130} max={2}>
        <NumberField
          form={form}
          name="maxHeads"
          label={t('promoters.terms.maxHeads')}
        />
        <NumberField
          form={form}
          name="maxComps"
          label={t('promoters.terms.maxComps')}
        />
      </Columns>
      <DateTimeField
        form={form}
        name="closingTime"
        mode="time"
        label={t('promoters.terms.closingTime')}
        hint={t('promoters.terms.closingTimeHint')}
        optional
      />
      <Columns minWidth={130} max={2}>
        <MoneyField
          form={form}
          name="perArrivalCents"
          label={t('promoters.terms.perArrivalCents')}
          blank={0}
        />
        <MoneyField
          form={form}
          name="perTicketCents"
          label={t('promoters.terms.perTicketCents')}
          blank={0}
        />
      </Columns>
      <Notice message={t('promoters.terms.ratesNote')} />
    </FormSheet>
  );
};
