const NEARLY_FULL_PERCENT = 90;

export const crowdLevel = (inside: number, capacity: number) => {
  if (inside >= capacity) return 'full';
  return inside * 100 >= capacity * NEARLY_FULL_PERCENT
    ? 'nearly_full'
    : 'open';
};
