export const validation = {
  required: 'Fill this in.',
  invalid: 'This isn’t a valid value.',
  amount: 'Enter an amount in digits.',
  wholeNumber: 'Enter a whole number.',
  tooSmall: 'This is too low.',
  tooLarge: 'This is too high.',
  tooLong: 'This is too long.',
  characters: 'This has a character that can’t be saved.',
  date: 'Pick a date.',
  time: 'Pick a time.',
  email: 'Enter an e-mail address, such as name@example.com.',
  phone: 'Enter a full phone number. Start with + for another country.',
};
