import type {TicketType} from '@ropeline/core/contract/events';
import Trash from 'lucide-react-native/icons/trash-2';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Columns} from '../../../components/Columns';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {MoneyField} from '../../../components/form/MoneyField';
import {NumberField} from '../../../components/form/NumberField';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {useFormat} from '../../../store/useFormat';
import type {EventForm} from './eventForm';

type Props = {
  form: EventForm;
  index: number;
  saved?: TicketType;
  onRemove: () => void;
};

export const TicketTypeFields = ({form, index, saved, onRemove}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const type = `ticketTypes.${index}` as const;
  const hasWindow = useWatch({
    control: form.control,
    name: `${type}.hasWindow`,
  });
  const number = index + 1;
  const hasSales = saved && saved.sold + saved.refunded > 0;

  return (
    <Card
      title={t('events.editor.type', {number})}
      action={
        hasSales ? (
          <Chip
            label={t('events.soldOf', {
              sold: format.count(saved.sold),
              quantity: format.count(saved.quantity),
            })}
          />
        ) : (
          <IconButton
            icon={Trash}
            variant="quiet"
            label={t('events.editor.removeType', {number})}
            onPress={onRemove}
          />
        )
      }>
      <TextField
        form={form}
        name={`${type}.name`}
        label={t('events.editor.typeName')}
      />
      <Columns minWidth={140}>
        <MoneyField
          form={form}
          name={`${type}.priceCents`}
          label={t('events.editor.price')}
        />
        <NumberField
          form={form}
          name={`${type}.quantity`}
          label={t('terms.fields.quantity')}
        />
      </Columns>
      <SwitchField
        form={form}
        name={`${type}.hasWindow`}
        label={t('events.editor.hasWindow')}
        hint={t('events.editor.windowHint')}
      />
      {hasWindow &&
        (['from', 'until'] as const).map(edge => (
          <Columns key={edge} minWidth={200}>
            <DateTimeField
              form={form}
              name={`${type}.${edge}Date`}
              mode="date"
              optional
              label={t(`events.editor.${edge}Date`)}
            />
            <DateTimeField
              form={form}
              name={`${type}.${edge}Time`}
              mode="time"
              optional
              label={t(`events.editor.${edge}Time`)}
            />
          </Columns>
        ))}
    </Card>
  );
};
