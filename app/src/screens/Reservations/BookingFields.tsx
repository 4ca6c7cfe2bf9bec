import {
  reservationFields,
  type Reservation,
} from '@ropeline/core/contract/reservations';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {MoneyField} from '../../components/form/MoneyField';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import type {SchemaForm} from '../../components/form/useSchemaForm';
import {KnownCustomer} from '../Customers/KnownCustomer';
import {useStaffOptions} from '../Staff/useStaffOptions';
import {SeatingFields} from './SeatingFields';

type Props = {
  form: SchemaForm<typeof reservationFields>;
  reservation?: Reservation;
};

export const BookingFields = ({form, reservation}: Props) => {
  const {t} = useTranslation();
  const [name, phone, night] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'night'],
  });
  const servers = useStaffOptions('server', reservation?.serverMemberId);

  return (
    <>
      <Columns minWidth={220} max={2}>
        <TextField
          form={form}
          name="name"
          kind="name"
          autoFocus={!reservation}
          label={t('terms.fields.name')}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          optional
          label={t('terms.fields.phone')}
        />
      </Columns>
      <KnownCustomer
        phone={phone}
        name={name}
        night={night}
        onUseName={known =>
          form.setValue('name', known, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <SeatingFields form={form} reservation={reservation} />
      <SelectField
        form={form}
        name="serverMemberId"
        optional
        label={t('reservations.fields.serverMemberId')}
        hint={
          servers?.length === 0 ? t('reservations.editor.noServers') : undefined
        }
        options={servers ?? []}
      />
      <Columns minWidth={140}>
        <MoneyField
          form={form}
          name="minSpendCents"
          blank={0}
          label={t('reservations.fields.minSpendCents')}
        />
        <MoneyField
          form={form}
          name="depositCents"
          blank={0}
          label={t('reservations.fields.depositCents')}
        />
      </Columns>
      <TextField
        form={form}
        name="note"
        kind="note"
        optional
        label={t('terms.fields.note')}
      />
    </>
  );
};
