/** A shaking hand loses a code for a moment, and it still counts as in view. */
const OUT_OF_VIEW_MS = 2000;

/**
 * A camera reports a code with every frame. The returned test passes each code
 * once as it comes into view, also when two are in view by turns.
 */
export const newSightings = () => {
  const lastSeen = new Map<string, number>();
  return (code: string, now: number) => {
    for (const [seen, at] of lastSeen)
      if (Math.abs(now - at) > OUT_OF_VIEW_MS) lastSeen.delete(seen);
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, now);
    return isNew;
  };
};
