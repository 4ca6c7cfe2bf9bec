import type {
  CustomerProfile,
  MarkKind,
} from '@ropeline/core/contract/customers';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEraseCustomerMutation} from '../../api/customers';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {markLooks} from '../../components/markLooks';
import {MarkNotice} from '../../components/MarkNotice';
import {Stack} from '../../components/Stack';
import {toast} from '../../components/toast';
import {useConfirmedAction} from '../../components/useConfirm';
import {MarkSheet} from './MarkSheet';

type Props = {customer: CustomerProfile};

export const ProfileActions = ({customer}: Props) => {
  const {t} = useTranslation();
  const [eraseCustomer] = useEraseCustomerMutation();
  const [marking, setMarking] = useState<MarkKind>();
  const {id, name, mark} = customer;

  const erase = useConfirmedAction(
    {
      title: t('customers.erase.title', {name}),
      message: t('customers.erase.message'),
      confirmLabel: t('customers.erase.confirm'),
      danger: true,
    },
    async () => {
      await eraseCustomer({params: {id}}).unwrap();
      toast.success(t('customers.erase.done'));
    },
  );

  return (
    <Stack gap={8}>
      {mark ? (
        <MarkNotice
          mark={mark}
          action={
            <IconButton
              icon={Pencil}
              label={t('customers.marks.edit')}
              onPress={() => setMarking(mark.kind)}
            />
          }
        />
      ) : (
        <Inline wrap gap={8}>
          {(['vip', 'banned'] as const).map(kind => (
            <Button
              key={kind}
              size="small"
              variant="outlined"
              icon={markLooks[kind].icon}
              label={t(`customers.marks.add.${kind}`)}
              onPress={() => setMarking(kind)}
              style={styles.action}
            />
          ))}
        </Inline>
      )}
      <Button
        size="small"
        variant="quiet"
        icon={Eraser}
        label={t('customers.erase.action')}
        busy={erase.busy}
        onPress={erase.run}
      />
      {marking && (
        <MarkSheet
          customer={customer}
          kind={marking}
          onClose={() => setMarking(undefined)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1}});
