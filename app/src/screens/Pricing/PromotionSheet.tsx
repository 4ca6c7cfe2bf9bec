import {promotionKind} from '@ropeline/core/contract/enums';
import {
  newPromotion,
  type NewPromotion,
  type Promotion,
} from '@ropeline/core/contract/pricing';
import {pick} from 'es-toolkit';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {
  useAddPromotionMutation,
  useEditPromotionMutation,
} from '../../api/pricing';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/MoneyField';
import {NumberField} from '../../components/form/NumberField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Segments} from '../../components/Segments';
import {toast} from '../../components/toast';
import {useTonight} from '../../store/clock';
import {RetireButton} from './RetireButton';

type Props = {promotion?: Promotion; onClose: () => void};

type Draft = Omit<z.input<typeof newPromotion>, 'value'> & {
  value: number | null;
};
const schema: z.ZodType<NewPromotion, Draft> = newPromotion;

export const PromotionSheet = ({promotion, onClose}: Props) => {
  const {t} = useTranslation();
  const tonight = useTonight();
  const [localId] = useState(() => uuid());
  const [addPromotion] = useAddPromotionMutation();
  const [editPromotion] = useEditPromotionMutation();
  const form = useSchemaForm({
    schema,
    defaults: promotion ?? {
      name: '',
      kind: 'percent',
      value: null,
      validFrom: tonight,
      validTo: tonight,
      maxUses: null,
    },
    onSubmit: async (body, changes) => {
      // A value means nothing without its kind.
      const offer =
        (changes.kind ?? changes.value) ? pick(body, ['kind', 'value']) : {};
      await (
        promotion
          ? editPromotion({
              params: {id: promotion.id},
              body: {...changes, ...offer},
            })
          : addPromotion({body: {...body, localId}})
      ).unwrap();
      toast.success(t('promotions.saved'));
      onClose();
    },
  });
  const kind = useWatch({control: form.control, name: 'kind'});

  const changeKind = (picked: Promotion['kind']) => {
    if (picked === kind) return;
    form.setValue('kind', picked, {shouldDirty: true});
    // 50 percent must not turn into 50 cents.
    form.setValue('value', null);
  };

  return (
    <FormSheet
      form={form}
      title={t(promotion ? 'promotions.edit' : 'promotions.add')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('terms.fields.name')}
        hint={t('promotions.form.nameHint')}
      />
      <Segments
        label={t('promotions.form.kind')}
        options={promotionKind.options.map(value => ({
          value,
          label: t(`promotions.kinds.${value}`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'percent' && (
        <NumberField
          form={form}
          name="value"
          unit="%"
          label={t('promotions.form.percent')}
        />
      )}
      {kind === 'fixed' && (
        <MoneyField
          form={form}
          name="value"
          label={t('promotions.form.fixed')}
          hint={t('promotions.form.fixedHint')}
        />
      )}
      {kind === 'free_heads' && (
        <NumberField
          form={form}
          name="value"
          label={t('promotions.form.heads')}
          hint={t('promotions.form.headsHint')}
        />
      )}
      <Columns minWidth={150} gap={12}>
        <DateTimeField
          form={form}
          name="validFrom"
          mode="date"
          label={t('promotions.form.validFrom')}
        />
        <DateTimeField
          form={form}
          name="validTo"
          mode="date"
          label={t('promotions.form.validTo')}
        />
      </Columns>
      <NumberField
        form={form}
        name="maxUses"
        optional
        label={t('promotions.form.maxUses')}
        hint={t('promotions.form.maxUsesHint')}
      />
      {promotion && <RetireButton promotion={promotion} onDone={onClose} />}
    </FormSheet>
  );
};
