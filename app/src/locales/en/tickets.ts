export const tickets = {
  title: 'Ticket',
  search: 'Name, phone, e-mail or code',
  filter: 'Filter by status',
  empty: {
    title: 'No buyers yet',
    message: 'Tickets show here as they are bought, given or imported.',
  },
  noneWithStatus: {
    title: 'No such tickets',
    message: 'Pick another status, or show them all.',
    action: 'Show all',
  },
  statuses: {
    valid: 'Valid',
    checked_in: 'Checked in',
    refunded: 'Refunded',
    void: 'Void',
  },
  origins: {
    presale: 'Pre-sale',
    walkup: 'Walk-up',
    comp: 'Comp',
    import: 'Imported',
  },
  code: 'QR code of the ticket',
  cancelled: 'The event is cancelled, so this ticket does not get in.',
  fields: {
    name: 'Guest name',
    paid: 'Price paid',
    issued: 'Issued',
    checkedIn: 'Checked in',
  },
  openSale: 'Open the sale',
  openCustomer: 'Open the customer',
  comp: {
    action: 'Comp tickets',
    hint: 'Give free tickets from the stock',
    left: '{{number}} left',
    emailHint: 'The tickets are mailed here.',
    submit: 'Give tickets',
    done: 'Tickets for {{name}}',
    doneHint: 'Whoever has this link has the tickets.',
  },
  send: {
    submit: 'Send',
    email: {
      action: 'Resend by e-mail',
      hint: 'Correct it here if it was mistyped.',
      done: 'The e-mail is on its way',
    },
    phone: {
      action: 'Text the ticket',
      hint: 'The text has a link to all of the order’s tickets.',
      done: 'The text is on its way',
    },
  },
  void: {
    action: 'Void ticket',
    hint: 'Block it without a refund',
    title: 'Void this ticket?',
    message:
      'It stops working at once, and no money goes back. This can’t be undone.',
  },
};
