import {clamp} from 'es-toolkit';

/** A bold digit's width, as a share of the font's size. */
const DIGIT_WIDTH = 0.6;
const SMALLEST = 11;

/** The font size at which a figure stays on one line in this width. */
export const fittedSize = (figure: string, width: number, largest: number) =>
  clamp(Math.floor(width / (figure.length * DIGIT_WIDTH)), SMALLEST, largest);
