import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/useDevice';
import {toast} from './toast';
import {useAction} from './useAction';

/** `share` is null on a device without a share sheet. */
export const useLinkActions = (link: {title: string; url: string}) => {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const share = useAction(async () => sharing.shareLink?.(link));
  const copy = useAction(async () => {
    await sharing.copy(link.url);
    toast.success(t('common.copied'));
  });
  return {copy: copy.run, share: sharing.shareLink && share.run};
};
