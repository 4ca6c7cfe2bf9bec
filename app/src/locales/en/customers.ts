export const customers = {
  title: 'Customers',
  hint: 'Visits, spend, VIPs and bans',
  visits_one: '{{count}} visit',
  visits_other: '{{count}} visits',
  visits_zero: 'No visits yet',
  empty: {
    all: {
      title: 'No customers yet',
      message:
        'Everyone who buys a ticket, joins a list or books a table appears here.',
    },
    vip: {
      title: 'No VIPs',
      message: 'Open a customer and mark them as VIP, and the door will know.',
    },
    banned: {
      title: 'Nobody is banned',
      message: 'Open a customer and ban them, and the door will be warned.',
    },
  },
  pick: {
    title: 'Profiles show here',
    message: 'Each has its visits, spend and history.',
  },
  known: {
    visits_one: '{{count}} visit, on {{night}}',
    visits_other: '{{count}} visits, last on {{night}}',
    noVisits: 'Has this number. No visits yet.',
    useName: 'Use name',
  },
  profile: {
    title: 'Customer',
    noPhone: 'No phone number',
    visits: 'Visits',
    lastVisit: 'Last on {{night}}',
    spend: 'Spend',
    spendDetail: 'Tickets and covers',
    since: 'First came on {{night}}',
  },
  history: {
    title: 'History',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Their tickets, list nights and tables will show here.',
    party: 'Party of {{count}}',
    came: '{{arrived}} of {{size}} came',
  },
  marks: {
    banned: 'Banned',
    vip: 'VIP',
    through: '{{label}} through {{night}}',
    add: {vip: 'Mark as VIP', banned: 'Ban'},
    title: 'VIP or ban',
    edit: 'Edit the mark',
    kind: 'Mark',
    reasonHint: 'Door staff, hosts and the party’s server see this.',
    lastNight: 'Ends after',
    lastNightHint: 'Leave it empty to keep the mark until you remove it.',
    noPhone:
      'With no phone number, this mark can’t follow them to a new ticket, list or table.',
    saved: 'Mark saved',
    remove: 'Remove the mark',
    removeTitle: 'Remove this mark?',
    removeMessage: 'The door will see {{name}} as any other guest.',
    removed: 'Mark removed',
  },
  erase: {
    action: 'Erase personal details',
    title: 'Erase {{name}}?',
    message:
      'Their name, number, e-mail, notes and any ban or VIP mark are removed from every ticket, list and table. Counts and revenue stay. This can’t be undone.',
    confirm: 'Erase',
    done: 'Personal details erased',
    notice: 'This customer’s details were erased on {{date}}.',
  },
  validation: {nightPassed: 'Pick tonight or a later night.'},
};
