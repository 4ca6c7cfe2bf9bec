import {cashDifference} from '@ropeline/core/closeOuts';
import {
  cashFigures,
  closeOutRoutes,
  type Drawer,
} from '@ropeline/core/contract/closeOuts';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSignOffMutation} from '../../api/closeOuts';
import {DetailRow} from '../../components/DetailRow';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/MoneyField';
import {TextField} from '../../components/form/TextField';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {toast} from '../../components/toast';
import {useConfirm} from '../../components/useConfirm';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {Difference} from './Difference';
import {differenceWords} from './drawerWords';

type Props = {drawer: Drawer; onClose: () => void};

const schema = closeOutRoutes.signOff.body.omit({shown: true});

export const SignOffSheet = ({drawer, onClose}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const {night, memberId, memberName, expectedCents} = drawer;
  const [firstExpected] = useState(expectedCents);
  const [signOff] = useSignOffMutation();

  const accepts = (difference: number) =>
    difference === 0 ||
    confirm({
      title: t('closeOut.sign.confirm', {
        result: differenceWords(difference, format),
      }),
      message: t('closeOut.sign.recount'),
      confirmLabel: t('closeOut.sign.anyway'),
      cancelLabel: t('closeOut.sign.countAgain'),
    });

  const form = useSchemaForm({
    schema,
    defaults: {note: ''},
    onSubmit: async count => {
      if (!(await accepts(cashDifference(drawer, count.countedCents)))) return;
      const body = {...count, shown: cashFigures.parse(drawer)};
      await signOff({params: {night, memberId}, body}).unwrap();
      toast.success(t('closeOut.sign.done'));
      onClose();
    },
  });
  const counted = useWatch({control: form.control, name: 'countedCents'});

  return (
    <FormSheet
      form={form}
      title={t('closeOut.sign.action')}
      subtitle={joinDetails(memberName, format.night(night))}
      submitLabel={t('closeOut.sign.submit')}
      onClose={onClose}>
      {expectedCents !== firstExpected && (
        <Notice
          tone="amber"
          message={t('closeOut.sign.changed', {
            from: format.money(firstExpected),
            to: format.money(expectedCents),
          })}
        />
      )}
      <MoneyField
        form={form}
        name="countedCents"
        label={t('closeOut.sign.counted')}
        hint={t('closeOut.sign.countedHint')}
      />
      <RowGroup>
        <DetailRow
          label={t('closeOut.figures.expected')}
          value={format.money(expectedCents)}
        />
        {Number.isInteger(counted) && (
          <DetailRow
            strong
            label={t('closeOut.figures.difference')}
            value={<Difference large cents={cashDifference(drawer, counted)} />}
          />
        )}
      </RowGroup>
      <TextField
        form={form}
        name="note"
        kind="note"
        optional
        label={t('terms.fields.note')}
      />
      <Text variant="small" tone="secondary">
        {t('closeOut.sign.final')}
      </Text>
    </FormSheet>
  );
};
