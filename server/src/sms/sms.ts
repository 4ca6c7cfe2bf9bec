export type Sms = {
  send: (message: {to: string; text: string}) => Promise<void>;
};

// Under the app's own 10 seconds, so that it hears why a text failed.
const TIMEOUT_MS = 8000;
const UCS2 = '2';

/** Kannel's `sendsms` call. The address carries the username, password and sender. */
export const kannelSms = (sendsmsUrl: string): Sms => ({
  send: async ({to, text}) => {
    const url = new URL(sendsmsUrl);
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    if (/[^ -~]/.test(text)) url.searchParams.set('coding', UCS2);
    const response = await fetch(url, {
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Kannel answered ${response.status}`);
  },
});
