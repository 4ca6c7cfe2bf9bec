export const navigation = {
  main: 'Main',
  documentTitle: '{{screen}} · Ropeline',
  more: 'More',
  menus: {
    night: 'The night',
    people: 'People',
    insight: 'Insight',
    setup: 'Set-up',
    venueSettings: 'Venue',
    doorSettings: 'Door and money',
    ownSettings: 'You and this device',
  },
};
