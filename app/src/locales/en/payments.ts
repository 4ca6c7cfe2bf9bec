export const payments = {
  title: 'Payments',
  hint: 'Cards at the door and online',
  on: 'On',
  off: 'Off',
  saved: 'Payment settings saved',
  password: 'Your password',
  passwordHint: 'Every owner gets an e-mail about this change.',
  ways: {
    cash: {label: 'Cash at the door', detail: 'Works offline too'},
    door: {
      label: 'Cards at the door',
      detail: 'On a gateway reader or your own terminal',
    },
    online: {label: 'Paid tickets online', detail: 'Through the gateway'},
  },
  gateway: {
    title: 'Payment gateway',
    about:
      'Sells tickets online and sends each door charge straight to a card reader. Card numbers never reach Ropeline.',
    connected: 'Connected',
    notConnected: 'Not connected',
    unavailable:
      'This server has no payment gateway. Ask whoever runs it to add one. Free tickets work without it.',
    connect: 'Connect an account',
    submit: 'Connect',
    change: 'Change account or key',
    accountId: 'Account ID',
    key: 'Secret key',
    keyHint: 'It is stored encrypted, and never shown again.',
    readers_zero: 'No card readers',
    readers_one: '1 card reader',
    readers_other: '{{count}} card readers',
    addReaders: 'Add one at the gateway, then refresh.',
    refresh: 'Refresh the readers',
    refreshed: 'The readers are up to date',
  },
  terminal: {
    title: 'Own terminal',
    about:
      'Staff key the amount into the card machine you already have, then press Approved or Declined. Reports mark these sales as confirmed by staff.',
    use: 'Use our own terminal',
  },
  disconnect: {
    title: 'Disconnect the gateway?',
    effect:
      'Paid tickets and its card readers stop at once. Earlier payments still settle, and can still be refunded.',
    action: 'Disconnect',
  },
  terminalOn: {
    title: 'Turn on your own terminal?',
    effect:
      'Door staff can then record card sales on their own word. Compare them with the terminal’s report at closing.',
    action: 'Turn on',
  },
  terminalOff: {
    title: 'Turn off your own terminal?',
    effect: 'Door staff can no longer record sales made on it.',
    action: 'Turn off',
  },
  obstacle: {
    offline: 'Cards need a connection.',
    notSetUp: 'Cards are off. A manager can turn them on in Settings.',
    noReaders: 'The payment account has no card reader.',
  },
  card: {
    whichReader: 'Which reader?',
    whichReaderHint: 'This phone remembers your choice.',
    changeReader: 'Use another reader',
    checking: 'Getting ready',
    checkingHint: 'Do not run the card yet.',
    waiting: 'Waiting for the card',
    waitingHint: '{{amount}} on {{reader}}',
    keyIn: 'Key in {{amount}}',
    keyInHint: 'Run the card on your terminal, then press what it says.',
    approve: 'Approved',
    decline: 'Declined',
    declined: 'Card declined',
    declinedHint: 'Nothing was charged.',
    notPaid: 'Not paid',
    notPaidHint: 'If the card was charged, the money goes back by itself.',
    takeCash: 'Take cash instead',
    anotherCard: 'Try another card',
    silent: 'No result yet',
    silentHint:
      'The server is not answering. If you take cash, the card is cancelled or refunded.',
    silentTerminalHint: 'The server is not answering. Wait, or take cash.',
    unsaved: 'Paid, but not saved yet',
    unsavedHint:
      'Do not charge again. Keep the app open, and it is saved when the connection returns.',
    carryOn: 'Carry on',
    paidLate: 'The earlier card for {{amount}} went through',
  },
};
