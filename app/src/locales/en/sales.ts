export const sales = {
  title: 'Sales',
  hint: 'Each night’s receipts',
  detailTitle: 'Sale',
  search: 'Receipt number',
  ownOnly: 'You are offline, so these are only your own sales.',
  waiting: 'Waiting to sync',
  empty: {
    title: 'No sales this night',
    message: 'Covers and tickets show here as soon as they are paid.',
    action: 'Open the door',
  },
  noMatches: {
    title: 'No sales match',
    message: 'Check the night and the receipt number, or clear the filters.',
  },
  unpicked: {
    title: 'Pick a sale',
    message: 'Its receipt opens here.',
  },
  filters: {
    clear: 'Clear filters',
  },
  kinds: {
    cover_ga: 'GA cover',
    cover_guest_list: 'Guest list cover',
    walkup_ticket: 'Walk-up ticket',
    presale_ticket: 'Pre-sale ticket',
  },
  statuses: {
    paid: 'Paid',
    pending: 'Pending',
    failed: 'Failed',
    refunded: 'Refunded',
  },
  refundStatuses: {pending: 'Refund pending', failed: 'Refund failed'},
  notes: {
    pending: 'The card has not been confirmed yet. This updates by itself.',
    failed: 'No money was taken, and this is not part of the revenue.',
  },
  refundNotes: {
    pending:
      'The gateway has not confirmed the refund yet. This updates by itself.',
    failed:
      'The gateway refused the refund, so the guest does not have the money yet. Refund it again.',
  },
  fields: {
    kind: 'Type',
    method: 'Paid by',
    status: 'Status',
    number: 'Receipt',
    guest: 'Guest',
    reference: 'Payment reference',
  },
  ownTerminal: 'Card, confirmed by staff',
  lines: {men: 'Cover, men', women: 'Cover, women'},
  line: '{{quantity}} × {{label}}',
  promotion: 'Promotion',
  tickets: 'Tickets',
  reprint: 'Reprint',
  refunded: 'Refunded {{time}}',
  refundedBy: 'Refunded {{time}} by {{name}}',
  refund: {
    action: 'Refund',
    title: 'Refund this sale?',
    submit: 'Refund {{amount}}',
    drawer: 'Whose drawer pays',
    blocks_one: 'Its ticket stops working at once.',
    blocks_other: 'All {{count}} tickets of this sale stop working at once.',
    ways: {
      cash: 'Hand {{amount}} back in cash. Tonight’s close-out takes it off the drawer that pays.',
      terminal:
        'Key the refund of {{amount}} into your own card terminal. Ropeline only records it.',
      gateway: '{{amount}} goes back to the card that paid.',
      free: 'Nothing was paid, so no money goes back.',
    },
    results: {
      refunded: '{{amount}} refunded',
      pending: 'The refund of {{amount}} is on its way',
      failed: 'The gateway refused the refund of {{amount}}',
    },
  },
};
