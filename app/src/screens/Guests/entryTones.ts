export const entryTones = {
  expected: 'neutral',
  partial: 'amber',
  arrived: 'green',
  no_show: 'red',
} as const;
