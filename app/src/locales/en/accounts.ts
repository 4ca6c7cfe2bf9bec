export const accounts = {
  tagline: 'Tickets, door, guest list and tables',
  password: 'Password',
  yourName: 'Your name',
  sendLink: 'Send me a link',
  backToSignIn: 'Back to sign in',
  server: {
    title: 'Connect to your server',
    message:
      'Your venue runs its own Ropeline. A manager can tell you its address.',
    address: 'Server address',
    example: 'ropeline.example.com',
    connect: 'Connect',
    change: 'Change server',
    missing:
      'No Ropeline server answered there. Check the address and your connection.',
  },
  signIn: {
    title: 'Sign in',
    message: 'Welcome back. The night is waiting.',
    forgot: 'Forgot your password?',
    expired: 'You were signed out. Sign in again to carry on.',
  },
  signUp: {
    title: 'Create an account',
    message: 'We’ll mail you a link where you choose a password.',
    sent: 'We sent a link to {{email}}.',
  },
  reset: {
    title: 'Reset your password',
    message: 'We’ll mail you a link where you choose a new one.',
    sent: 'If {{email}} has an account, a link is on its way.',
  },
  mailSent: {
    title: 'Check your mail',
    next: 'Open the link within 30 minutes and choose a password. Then sign in here.',
    retry: 'No mail? Send it again',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Signing in again needs a connection. Door work that has not synced stays on this device until you do.',
  },
  venues: {
    title: 'Your venues',
    question: 'Where are you working?',
    current: 'Current',
    create: 'Create a venue',
    newRole: 'Your role is now {{role}}',
    accessEnded: 'You no longer have access to {{name}}',
    emptyTitle: 'No venue yet',
    emptyMessage:
      'Create your own, or ask a manager to invite this e-mail address.',
  },
  createVenue: {
    title: 'Create venue',
    message:
      'You will be its owner. Joining a venue as staff? Ask its manager for an invite instead.',
  },
  venue: {
    name: 'Venue name',
    country: 'Country',
    countryHint: 'For phone numbers without a country code.',
    timezone: 'Time zone',
    currency: 'Currency',
    currencyHint: 'It can be changed until the first sale.',
    currencyLocked: 'Locked, because sales have been made in it.',
    nightCutoff: 'Night cut-off',
    nightCutoffHint:
      'Anything before this time counts towards the night before.',
  },
  // Where the time zone database's name is not the one that people look for.
  countries: {GB: 'United Kingdom', KP: 'North Korea', KR: 'South Korea'},
  validation: {
    serverAddress: 'Enter an address, such as ropeline.example.com.',
  },
};
