export const reports = {
  range: {
    title: 'Date range',
    span: '{{from}} – {{to}}',
    quick: 'Common ranges',
    from: 'First night',
    to: 'Last night',
    backwards: 'Pick the first night or a later one.',
    apply: 'Show these nights',
    presets: {
      tonight: 'Tonight',
      lastNight: 'Last night',
      last7: 'Last 7 nights',
      last30: 'Last 30 nights',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      last365: 'Last 12 months',
    },
  },
};
