import type {Book} from './Book';

/** The live counter. Out and Back in change who is inside, never attendance. */
export const headcount = (book: Book, night: string) => {
  const {passages, ...counts} = book.tally(night);
  const attendance =
    counts.ticket + counts.guest_list + counts.reservation + counts.ga;
  return {
    ...counts,
    attendance,
    inside: Math.max(0, attendance + passages),
    out: Math.max(0, -passages),
  };
};
