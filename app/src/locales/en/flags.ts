export const flags = {
  title: 'Flags',
  hint: 'Door conflicts to review',
  statuses: {open: 'Open', handled: 'Handled'},
  allNights: 'Show all nights',
  empty: {
    open: {
      title: 'Nothing needs a look',
      message:
        'When offline doors disagree, as with a ticket let in twice, it shows here.',
    },
    handled: {
      title: 'Nothing handled yet',
      message: 'Flags that you mark as handled are kept here.',
    },
  },
  mark: 'Mark as handled',
  marked: 'Marked as handled',
  reopen: 'Reopen',
  reopened: 'Flag reopened',
  handledBy: 'Handled by {{name}}',
  kinds: {
    duplicate_scan: 'Duplicate scan',
    invalid_ticket: 'Invalid ticket let in',
    over_party_size: 'Over the party size',
    party_not_expected: 'Party not expected',
    price_mismatch: 'Different price',
    promotion_misused: 'Promotion not on offer',
    oversold: 'Ticket not available',
    sale_withdrawn: 'Sale withdrawn',
    late_sync: 'Late sync',
    refused: 'Not recorded',
  },
  unnamed: 'an unnamed guest',
  because: '{{sentence}} {{reason}}.',
  lines: {
    duplicate_scan:
      '{{who}} let in {{subject}} on a ticket that {{firstWho}} had already scanned at {{firstTime}}.',
    invalid_ticket:
      '{{who}} let in {{subject}} on a ticket that should not have passed.',
    over_party_size:
      '{{who}} let in more of {{subject}}’s party: {{claimed}} came in on a party of {{partySize}}.',
    party_not_expected:
      '{{who}} let in {{claimed}} of {{subject}}’s party, which was cancelled or not listed that night.',
    price_mismatch:
      '{{who}} took {{amount}} in cash, where the prices in force expected {{expected}}.',
    promotion_misused: '{{who}} applied “{{subject}}” to a {{amount}} sale.',
    oversold:
      '{{who}} took {{amount}} at the door for the ticket type “{{subject}}”.',
    sale_withdrawn:
      '{{who}} began a {{amount}} cash sale, and then took no cash for it.',
    late_sync:
      '{{who}}’s phone sent {{action}} more than a day later. It counts on the night when it happened.',
    refused: '{{who}}’s phone sent {{action}} that was not recorded.',
  },
  actions: {
    admit: 'a ticket check-in',
    arrive: 'an arrival',
    undo: 'an undo',
    count: 'a head count',
    pass: 'an out or back-in tap',
    cash_sale: 'a cash sale',
    withdraw: 'a withdrawal',
  },
  cashSaleOf: 'a {{amount}} cash sale',
  unknownAction: 'something',
};
