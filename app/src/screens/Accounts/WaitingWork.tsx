import {noop, uniqBy} from 'es-toolkit';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {readItems, type Owner} from '../../db/queueStore';
import {storage} from '../../db/storage';

/** A queue uploads only as its own user, so Sign in says who is needed. */
export const WaitingWork = () => {
  const {t} = useTranslation();
  const [owners, setOwners] = useState<Owner[]>([]);
  useEffect(() => {
    readItems(storage).then(items => {
      const waiting = items.filter(item => !item.refusal);
      setOwners(
        uniqBy(
          waiting.map(item => item.owner),
          owner => owner.userId,
        ),
      );
    }, noop);
  }, []);

  return owners.map(({userId, displayName}) => (
    <Notice
      key={userId}
      tone="amber"
      icon={CloudUpload}
      title={t('queue.leftBehindTitle')}
      message={t('queue.leftBehind', {name: displayName})}
    />
  ));
};
