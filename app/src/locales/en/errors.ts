export const errors = {
  offline: 'The server can’t be reached. Check the connection and try again.',
  offlineTitle: 'No connection',
  offlineStrip: 'No connection. Reconnecting…',
  forbidden: 'You don’t have permission for this. Ask an owner or manager.',
  forbiddenTitle: 'No permission',
  unexpected: 'Something went wrong. Try again in a moment.',
  unexpectedTitle: 'This screen stopped',
  checkFields: 'Check the fields marked in red.',
  loadTitle: 'This didn’t load',
  notFound: 'The link may be mistyped, or what it led to is gone.',
  notFoundTitle: 'Nothing here',
  goBack: 'Go back',
};
