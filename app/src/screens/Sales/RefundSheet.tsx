import {
  refundRoutes,
  type NewRefund,
  type RefundResult,
} from '@ropeline/core/contract/refunds';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components/form/FormSheet';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/toast';
import {useTonight} from '../../store/clock';
import {useMember} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import type {ShownSale} from './shownSale';
import {useCashiers} from './useCashiers';

export type RefundSheetProps = {
  sale: ShownSale;
  send: (refund: NewRefund) => Promise<RefundResult>;
  onClose: () => void;
};

const wayBackOf = ({amountCents, method, staffConfirmed}: ShownSale) => {
  if (amountCents === 0) return 'free';
  if (method === 'cash') return 'cash';
  return staffConfirmed ? 'terminal' : 'gateway';
};

const toasts = {
  refunded: toast.success,
  pending: toast.info,
  failed: toast.error,
};

export const RefundSheet = ({sale, send, onClose}: RefundSheetProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const member = useMember();
  const tonight = useTonight();
  const cashiers = useCashiers();
  const amount = format.money(sale.amountCents);
  const wayBack = wayBackOf(sale);
  // Tonight's cash is still in the drawer that took it.
  const likelyDrawer = (sale.night === tonight && sale.memberId) || member.id;
  const form = useSchemaForm({
    schema: refundRoutes.sale.body,
    defaults: {
      reason: '',
      drawerMemberId: wayBack === 'cash' ? likelyDrawer : null,
    },
    onSubmit: async refund => {
      const {status} = await send(refund);
      onClose();
      toasts[status](t(`sales.refund.results.${status}`, {amount}));
    },
  });

  return (
    <FormSheet
      danger
      form={form}
      title={t('sales.refund.title')}
      subtitle={
        sale.tickets.length > 0
          ? t('sales.refund.blocks', {count: sale.tickets.length})
          : undefined
      }
      submitLabel={t('sales.refund.submit', {amount})}
      onClose={onClose}>
      <Notice message={t(`sales.refund.ways.${wayBack}`, {amount})} />
      <TextField form={form} name="reason" label={t('terms.fields.reason')} />
      {wayBack === 'cash' && (
        <SelectField
          form={form}
          name="drawerMemberId"
          label={t('sales.refund.drawer')}
          options={cashiers.filter(
            ({value, active}) => active || value === likelyDrawer,
          )}
        />
      )}
    </FormSheet>
  );
};
