import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {PRINTER_MAKES, type PrinterMake} from '../../printing/printers';

type Props = {
  onAdd: (make: PrinterMake, address: string) => void;
  onClose: () => void;
};

const schema = z.object({
  make: z.enum(PRINTER_MAKES),
  address: z.string().trim().pipe(z.ipv4('printerAddress')),
});

export const AddressSheet = ({onAdd, onClose}: Props) => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema,
    defaults: {make: 'epson', address: ''},
    onSubmit: async ({make, address}) => {
      onAdd(make, address);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('printers.byAddress.title')}
      subtitle={t('printers.byAddress.subtitle')}
      submitLabel={t('printers.byAddress.submit')}
      onClose={onClose}>
      <ChoiceField
        form={form}
        name="make"
        label={t('printers.byAddress.make')}
        options={PRINTER_MAKES.map(make => ({
          value: make,
          label: t(`printers.byAddress.${make}`),
        }))}
      />
      <TextField
        form={form}
        name="address"
        kind="url"
        label={t('printers.byAddress.address')}
        hint={t('printers.byAddress.hint')}
      />
    </FormSheet>
  );
};
