export const activity = {
  title: 'Activity log',
  hint: 'Who did what, and when',
  groups: {
    refunds: 'Refunds',
    comps: 'Comps',
    undos: 'Undos',
    cash: 'Cash',
    prices: 'Prices',
    staff: 'Staff',
    venue: 'Venue',
  },
  empty: {
    title: 'Nothing logged yet',
    message:
      'Refunds, comps, undos and changes to prices or staff are kept here for good.',
    filtered: 'Nothing of this kind has happened. Pick All to see the rest.',
  },
  lines: {
    refund: '{{who}} refunded {{amount}}.',
    void: '{{who}} voided a ticket for {{eventName}}.',
    compTickets_one: '{{who}} issued a comp ticket for {{eventName}}.',
    compTickets_other:
      '{{who}} issued {{count}} comp tickets for {{eventName}}.',
    compGuests_one: '{{who}} comped a guest for {{night}}.',
    compGuests_other: '{{who}} comped {{count}} guests for {{night}}.',
    compAllTime_one: '{{who}} comped a guest on the all-time list.',
    compAllTime_other: '{{who}} comped {{count}} guests on the all-time list.',
    undo: {
      ticket: '{{who}} undid a ticket’s check-in.',
      guest_list: '{{who}} undid a guest list arrival of {{count}}.',
      reservation: '{{who}} undid a reservation’s arrival of {{count}}.',
      ga: '{{who}} undid a general admission count.',
    },
    eventCancelled: '{{who}} cancelled {{eventName}}.',
    ticketPrice:
      '{{who}} changed {{typeName}} tickets for {{eventName}} from {{from}} to {{to}}.',
    cover: {
      added: '{{who}} added a cover ({{when}}): men {{men}}, women {{women}}.',
      changed:
        '{{who}} changed a cover ({{when}}): now men {{men}}, women {{women}}.',
      removed:
        '{{who}} removed a cover ({{when}}): men {{men}}, women {{women}}.',
    },
    promotion: {
      added: '{{who}} added the promotion “{{name}}”, {{offer}}.',
      changed: '{{who}} changed the promotion “{{name}}”, now {{offer}}.',
      retired: '{{who}} retired the promotion “{{name}}”, {{offer}}.',
      restored: '{{who}} restored the promotion “{{name}}”, {{offer}}.',
    },
    promoterRate:
      '{{who}} set {{memberName}}’s payout to {{perArrival}} an arrival and {{perTicket}} a ticket.',
    invite: '{{who}} invited {{memberName}} as {{role}}.',
    role: '{{who}} changed {{memberName}}’s role from {{from}} to {{to}}.',
    reactivated: '{{who}} reactivated {{memberName}}.',
    deactivated: '{{who}} deactivated {{memberName}}.',
    paymentAccount: {
      gateway_connected: '{{who}} connected a payment account.',
      gateway_removed: '{{who}} removed the payment account.',
      terminal_on: '{{who}} turned on the venue’s own card terminal.',
      terminal_off: '{{who}} turned off the venue’s own card terminal.',
    },
    customerErased: '{{who}} erased a customer’s personal details.',
    float: '{{who}} set {{memberName}}’s float for {{night}} to {{amount}}.',
    drop: {
      added:
        '{{who}} recorded a {{amount}} drop from {{memberName}}’s drawer for {{night}}.',
      removed:
        '{{who}} removed a {{amount}} drop from {{memberName}}’s drawer for {{night}}.',
    },
    closeOut:
      '{{who}} signed off {{memberName}}’s drawer for {{night}}. {{result}}.',
  },
};
