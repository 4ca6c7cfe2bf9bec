const ACCESS_CHANGED = [4401, 4403];
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

type Options = {
  serverUrl: string;
  token: string;
  venueId: string;
  /** Something may have changed: the venue's data, or this member's access. */
  onNudge: () => void;
  onDrop: () => void;
};

/** Stays connected to the venue's nudges until it is closed. */
export const openLiveSocket = ({
  serverUrl,
  token,
  venueId,
  onNudge,
  onDrop,
}: Options) => {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const connect = () => {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({token, venueId}));
    socket.onmessage = () => {
      failures = 0;
      onNudge();
    };
    socket.onclose = ({code}) => {
      // The jitter keeps every phone from returning at once after a restart.
      const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      retry = setTimeout(connect, wait * (0.5 + Math.random() / 2));
      if (ACCESS_CHANGED.includes(code)) onNudge();
      else onDrop();
    };
  };

  const close = () => {
    clearTimeout(retry);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };

  connect();
  return {
    close,
    /** A socket can look open long after its network has gone. */
    reconnect: () => {
      close();
      connect();
    },
  };
};
