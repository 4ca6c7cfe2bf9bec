import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const findChromium = () => {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : NAMES;
  const path = candidates
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!path)
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its program file.',
    );
  return path;
};

export const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];
