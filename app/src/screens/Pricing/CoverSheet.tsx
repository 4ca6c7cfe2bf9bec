import {newCover, type CoverSchedule} from '@ropeline/core/contract/pricing';
import {WEEK} from '@ropeline/core/covers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddCoverMutation, useEditCoverMutation} from '../../api/pricing';
import {Columns} from '../../components/Columns';
import {ChoiceField} from '../../components/form/ChoiceField';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/MoneyField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Segments} from '../../components/Segments';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {toast} from '../../components/toast';
import {useTonight} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {RemoveCoverButton} from './RemoveCoverButton';

type Props = {cover?: CoverSchedule; onClose: () => void};

const AUDIENCES = ['both', 'ga', 'guest_list'] as const;

const datedCover = newCover.refine(cover => cover.specificDate, {
  path: ['specificDate'],
  error: 'date',
});

export const CoverSheet = ({cover, onClose}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const tonight = useTonight();
  const {nightCutoff} = useVenue();
  const [addCover] = useAddCoverMutation();
  const [editCover] = useEditCoverMutation();
  const [dated, setDated] = useState(Boolean(cover?.specificDate));
  const form = useSchemaForm({
    schema: dated ? datedCover : newCover,
    defaults: cover ?? {
      daysOfWeek: [],
      specificDate: null,
      fromTime: '22:00',
      toTime: nightCutoff,
      appliesTo: 'both',
    },
    onSubmit: async (body, changes) => {
      await (
        cover
          ? editCover({params: {id: cover.id}, body: changes})
          : addCover({body})
      ).unwrap();
      toast.success(t('covers.saved'));
      onClose();
    },
  });

  const changeRepeats = (once: boolean) => {
    if (once === dated) return;
    setDated(once);
    form.setValue('specificDate', once ? tonight : null, {shouldDirty: true});
    form.clearErrors(['daysOfWeek', 'specificDate']);
  };

  return (
    <FormSheet
      form={form}
      title={t(cover ? 'covers.edit' : 'covers.add')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <Segments
        label={t('covers.form.repeats')}
        options={[
          {value: false, label: t('covers.form.weekly')},
          {value: true, label: t('covers.form.dated')},
        ]}
        value={dated}
        onChange={changeRepeats}
      />
      {dated ? (
        <DateTimeField
          form={form}
          name="specificDate"
          mode="date"
          label={t('terms.fields.night')}
          hint={t('covers.form.nightHint')}
        />
      ) : (
        <ChoiceField
          form={form}
          name="daysOfWeek"
          multiple
          label={t('covers.form.nights')}
          hint={t('covers.form.nightsHint', {cutoff: nightCutoff})}
          options={WEEK.map(value => ({value, label: format.weekday(value)}))}
        />
      )}
      <Stack gap={8}>
        <Columns minWidth={130} gap={12}>
          <DateTimeField
            form={form}
            name="fromTime"
            mode="time"
            label={t('covers.form.from')}
          />
          <DateTimeField
            form={form}
            name="toTime"
            mode="time"
            label={t('covers.form.until')}
          />
        </Columns>
        <Text variant="small" tone="secondary">
          {t('covers.form.hoursHint')}
        </Text>
      </Stack>
      <Columns minWidth={130} gap={12}>
        <MoneyField
          form={form}
          name="priceMenCents"
          label={t('covers.form.priceMen')}
        />
        <MoneyField
          form={form}
          name="priceWomenCents"
          label={t('covers.form.priceWomen')}
        />
      </Columns>
      <ChoiceField
        form={form}
        name="appliesTo"
        label={t('covers.form.appliesTo')}
        options={AUDIENCES.map(value => ({
          value,
          label: t(`covers.audiences.${value}`),
        }))}
      />
      {cover && <RemoveCoverButton id={cover.id} onRemoved={onClose} />}
    </FormSheet>
  );
};
