import {terms} from './terms';

export const covers = {
  title: 'Cover schedules',
  hint: 'Prices by night and hour',
  add: 'Add a cover',
  edit: 'Edit cover',
  saved: 'Cover saved',
  empty: {
    message:
      'Set prices by night and hour, and every door charges the right cover by itself.',
  },
  now: 'In force now',
  inForce: 'In force',
  noCover: 'No cover set',
  allNight: 'All night',
  everyNight: 'Every night',
  audiences: {...terms.entrances, both: 'Everyone'},
  sections: {
    weekly: {
      title: 'Every week',
      detail: 'Outside these hours no cover is charged.',
    },
    dated: {
      title: 'Special nights',
      detail: 'These replace the weekly covers for their whole night.',
    },
    past: {title: 'Past nights', detail: 'These no longer apply.'},
  },
  form: {
    repeats: 'Repeats',
    weekly: 'Every week',
    dated: 'One night',
    nights: 'Nights',
    nightsHint: 'Friday night runs until {{cutoff}} on Saturday.',
    nightHint: 'The weekly covers don’t apply on this night.',
    from: 'From',
    until: 'Until',
    hoursHint: 'Pick the same time twice for all night.',
    priceMen: 'Price for men',
    priceWomen: 'Price for women',
    appliesTo: 'Applies to',
  },
  remove: {
    action: 'Remove cover',
    title: 'Remove this cover?',
    message: 'Doors stop charging it at once. Past sales keep their prices.',
    done: 'Cover removed',
  },
  validation: {
    pickNights: 'Pick at least one night.',
    pastCutoff: 'A cover can’t run past the night’s cut-off hour.',
  },
};
