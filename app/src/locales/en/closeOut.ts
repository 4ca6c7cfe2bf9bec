export const closeOut = {
  title: 'Cash close-out',
  hint: 'Floats, drops and counts',
  drawer: 'Drawer',
  amount: 'Amount',
  summary: {
    title: 'Cash taken',
    signed: '{{signed}} of {{total}} signed off',
  },
  sections: {inUse: 'Drawers', unused: 'No cash recorded'},
  empty: {
    title: 'No cash yet',
    message:
      'Cash sales show here as the doors take them. Open a cashier to set their float.',
  },
  missing: {
    title: 'No drawer here',
    message:
      'This person had no drawer that night. Go back and pick a cashier.',
  },
  open: 'To count',
  expects: 'Expects {{amount}}',
  signed: 'Signed off',
  balanced: 'Balanced',
  short: '{{amount}} short',
  over: '{{amount}} over',
  synced: 'Last synced {{time}}',
  neverSynced: 'Never synced',
  quietPhone: {
    title: 'This phone has gone quiet',
    message:
      'Any cash taken since its last sync is missing here. Have {{name}} open Ropeline with a connection before you count.',
  },
  flags: {
    title: 'This night has open flags',
    detail: 'They may explain a difference',
  },
  figures: {
    float: 'Float',
    sales: 'Cash sales',
    refunds: 'Cash refunds',
    drops: 'Drops to the safe',
    expected: 'Expected',
    counted: 'Counted',
    difference: 'Difference',
  },
  salesCount_one: '{{count, number}} cash sale',
  salesCount_other: '{{count, number}} cash sales',
  float: {
    action: 'Set float',
    hint: 'The cash that the drawer starts the night with.',
    saved: 'Float saved',
  },
  drop: {
    action: 'Add a drop',
    hint: 'Cash taken out of this drawer and put in the safe.',
    saved: 'Drop recorded',
    list: 'In the safe',
    remove: 'Remove the {{amount}} drop',
    removeTitle: 'Remove the {{amount}} drop?',
    removeMessage: 'The drawer is then expected to hold that cash again.',
  },
  sign: {
    action: 'Count and sign off',
    counted: 'Cash counted',
    countedHint: 'Everything in the drawer, with the float.',
    changed:
      'While you were counting, the expected cash changed from {{from}} to {{to}}.',
    confirm: 'Sign off {{result}}?',
    recount: 'The count doesn’t match, and it can’t be corrected afterwards.',
    anyway: 'Sign off anyway',
    countAgain: 'Count again',
    final: 'Once signed off, these figures can’t be changed.',
    submit: 'Sign off',
    done: 'Drawer signed off',
    by: 'Signed off by {{name}}',
  },
  late: {
    title: 'After the sign-off',
    detail: 'These are not in the signed figures.',
    chip: '{{count}} late',
    kinds: {
      sale: 'Cash sale',
      refund: 'Cash refund',
      withdrawal: 'Sale withdrawn',
    },
    total: 'Late total',
    hindsight: 'Difference with these included',
    showAll: 'Show all {{count}}',
  },
  print: {
    unsigned: 'Not signed off',
  },
};
