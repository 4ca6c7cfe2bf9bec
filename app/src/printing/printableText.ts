import {formatAmount, plainAmount} from '@ropeline/core/money';
import {deburr} from 'es-toolkit';

/** Whatever has no byte in code pages 437, 1252, 852 and 866. */
const UNPRINTABLE =
  /[^ -~¡-ÿ€‘’“”–—…•ŒœŸĂăĄąĆćČčĎďĐđĘęĚěĹĺĽľŁłŃńŇňŐőŔŕŘřŚśŞşŠšŢţŤťŮůŰűŹźŻżŽžА-яЁёЄєЇїЎў]/gu;

const withPlainSpaces = (text: string) => text.replace(/\s+/g, ' ').trim();

const nearestPrintable = (character: string) =>
  /\p{L}/u.test(character) ? deburr(character).replace(UNPRINTABLE, '?') : '';

/**
 * Leaves only characters that are one column wide. Control characters go too:
 * in a guest's name they could cut the paper or open the cash drawer.
 */
export const printableText = (text: string) =>
  withPlainSpaces(
    withPlainSpaces(text.normalize('NFC')).replace(
      UNPRINTABLE,
      nearestPrintable,
    ),
  );

/** A currency whose sign cannot be printed goes by its ISO code. */
export const printableAmount = (amountCents: number, currency: string) => {
  const withSign = withPlainSpaces(formatAmount(amountCents, currency));
  return printableText(withSign) === withSign
    ? withSign
    : `${plainAmount(amountCents, currency)} ${currency}`;
};
