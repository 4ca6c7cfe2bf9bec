import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/useDevice';
import {useConfirm} from '../useConfirm';

export const useConfirmDiscard = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
};

/** Asks before a browser tab with unsaved work is closed or reloaded. */
export const useCloseGuard = (unsaved: boolean) => {
  const {askBeforeClosing} = useDevice();
  useEffect(
    () => (unsaved ? askBeforeClosing() : undefined),
    [unsaved, askBeforeClosing],
  );
};

/** Asks before a screen with unsaved work is left. */
export const useLeaveGuard = (unsaved: boolean) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  useCloseGuard(unsaved);
  usePreventRemove(unsaved, async ({data}) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
};
