import {MIN_PASSWORD_LENGTH} from '@ropeline/core/contract/accounts';

export const settings = {
  title: 'Settings',
  hint: 'Your account and set-up',
  switchVenue: 'Switch venue',
  venue: {
    title: 'Venue details',
    hint: 'Name, time zone, capacity',
    capacity: 'Capacity',
    notConverted:
      'Prices are not converted: {{before}} becomes {{after}}. Check your covers, tickets and reservations afterwards.',
    capacityHint: 'With a capacity, the door also counts who is inside.',
    saved: 'Venue saved',
  },
  account: {title: 'Your account', hint: 'Name and password'},
  name: {
    title: 'Change name',
    hint: 'Shown to staff and on receipts',
    saved: 'Name changed',
  },
  password: {
    title: 'Change password',
    hint: 'Signs out your other devices',
    current: 'Current password',
    new: 'New password',
    length: 'At least {{least}} characters.',
    saved: 'Password changed',
  },
  validation: {
    passwordLength: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    wrongPassword: 'This isn’t your password.',
  },
};
