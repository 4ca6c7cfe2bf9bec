import {officePalette, warmRamp} from './theme';

const [sand, amber, orange, red, wine] = warmRamp;

/** An entrance keeps its colour, as a kind of Sale and as a kind of check-in. */
export const chartColours = {
  cover_ga: orange,
  ga: orange,
  cover_guest_list: amber,
  guest_list: amber,
  presale_ticket: wine,
  ticket: wine,
  walkup_ticket: red,
  reservation: sand,

  cash: amber,
  card: wine,
  terminal: orange,

  men: wine,
  women: amber,
  notRecorded: officePalette.outline,

  new: amber,
  returning: wine,
};
