import {noop} from 'es-toolkit';
import type {Device} from '../device';
import {vibrations} from '../vibrations';
import {BrowserCamera} from './BrowserCamera';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserFiles} from './browserFiles';
import {BrowserLayer} from './BrowserLayer';
import {browserPrinters} from './browserPrinters';

const TOKEN_KEY = 'ropeline.signIn';

// Signing out in one tab ends the others, also when the server cannot tell them.
addEventListener('storage', ({key, oldValue}) => {
  if (key === TOKEN_KEY && oldValue) location.reload();
});

const keepAwake = () => {
  let lock: Promise<WakeLockSentinel | void> | undefined;
  // A browser lets go of the lock whenever the page is hidden.
  const acquire = () => {
    if (!document.hidden) lock = navigator.wakeLock?.request().catch(noop);
  };
  acquire();
  document.addEventListener('visibilitychange', acquire);
  return () => {
    document.removeEventListener('visibilitychange', acquire);
    lock?.then(held => held?.release());
  };
};

const askBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};

const ignoreDismissal = (error: DOMException) => {
  if (error.name !== 'AbortError') throw error;
};

export const browserDevice: Device = {
  serverUrl: location.origin,
  CameraView: BrowserCamera,
  openSettings: null,
  DatePicker: BrowserDatePicker,
  Layer: BrowserLayer,
  askBeforeClosing,
  printers: browserPrinters,
  tokenStore: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async token => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: browserFiles,
  sharing: {
    shareLink:
      'share' in navigator
        ? link => navigator.share(link).catch(ignoreDismissal)
        : null,
    copy: text => navigator.clipboard.writeText(text),
  },
  feedback: {
    signal: signal => {
      // A browser refuses to vibrate before the page's first tap.
      if (navigator.userActivation?.hasBeenActive)
        navigator.vibrate?.(vibrations[signal]);
    },
    keepAwake,
  },
};
