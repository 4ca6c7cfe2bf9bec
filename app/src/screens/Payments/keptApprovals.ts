import {cardSaleRoutes} from '@ropeline/core/contract/cardSales';
import type {Member} from '@ropeline/core/contract/venues';
import {MINUTE_MS} from '@ropeline/core/nights';
import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {failedWith, messageOf} from '../../api/failure';
import type {CardEnding} from '../../api/followCard';
import {callApi, sessionHeaders} from '../../api/http';
import {toast} from '../../components/toast';
import {storage} from '../../db/storage';
import {i18n} from '../../locales/i18n';
import {useAppSelector, useOnline} from '../../store/hooks';

const prefixOf = (userId: string) => `approval/${userId}/`;

const isFinal = (error: unknown) =>
  [403, 404, 409].some(status => failedWith(error, status));

/** The terminal has the money, so Approved must outlive a restart and a sign-out. */
export const keepApproval = (
  {userId, venueId}: Member,
  {saleId, amount}: {saleId: string; amount: string},
  sent: Promise<CardEnding>,
) => {
  const key = `${prefixOf(userId)}${venueId}/${saleId}`;
  storage
    .setItem(key, amount)
    .then(async () => {
      const ending = await sent;
      if ('sale' in ending || isFinal(ending.refusal))
        await storage.removeItem(key);
    })
    // On a full phone the open app still sends it.
    .catch(noop);
};

const sendKept = async (userId: string, token: string) => {
  const prefix = prefixOf(userId);
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  for (const key of keys) {
    const [venueId = '', id = ''] = key.slice(prefix.length).split('/');
    try {
      await callApi(
        cardSaleRoutes.confirm,
        {params: {id}, body: {approved: true}},
        {headers: sessionHeaders({token, venueId})},
      );
    } catch (error) {
      if (!isFinal(error)) return;
      const amount = await storage.getItem(key);
      if (amount)
        toast.error(i18n.t('payments.card.lost', {amount}), messageOf(error));
    }
    await storage.removeItem(key);
  }
};

export const useKeptApprovals = () => {
  const {token, user} = useAppSelector(state => state.session);
  const online = useOnline();
  useEffect(() => {
    if (!token || !user || !online) return;
    const send = () => sendKept(user.id, token).catch(noop);
    void send();
    const retry = setInterval(send, MINUTE_MS);
    return () => clearInterval(retry);
  }, [token, user, online]);
};
