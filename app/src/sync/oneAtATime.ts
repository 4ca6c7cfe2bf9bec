/** Calls made during a run are merged into one more run after it. */
export const oneAtATime = (work: () => Promise<void>) => {
  let running: Promise<void> | null = null;
  let wanted = false;

  const drain = async () => {
    try {
      while (wanted) {
        wanted = false;
        await work();
      }
    } finally {
      running = null;
    }
  };

  return () => {
    wanted = true;
    return (running ??= Promise.resolve().then(drain));
  };
};
