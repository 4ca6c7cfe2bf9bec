import {noop} from 'es-toolkit';
import {InterfaceType} from 'react-native-star-io10';
import {discoverEpsons, type LanTarget} from './epson/discoverEpsons';
import {printOnEpson} from './epson/printOnEpson';
import {type Printer, PrinterError, type Printers} from './printers';
import type {Receipt} from './receipt';
import {discoverStars, type FoundStar} from './star/discoverStars';
import {printOnStar} from './star/printOnStar';

const epson = (found: {address: string; model?: string}): Printer => ({
  id: `epson/${InterfaceType.Lan}/${found.address}`,
  name: `Epson ${found.model ?? ''}`.trim(),
  link: 'lan',
  address: found.address,
  paperWidth: 80,
  paperWidths: [58, 80],
});

const usualStarPaper = (model = '') => {
  if (/^(SM-[SL]2|mC-Print2|mPOP)/.test(model)) return 58;
  return model.startsWith('SM-T4') ? 112 : 80;
};

const star = ({interfaceType, identifier, model}: FoundStar): Printer => ({
  id: `star/${interfaceType}/${identifier}`,
  name: `Star ${model ?? ''}`.trim(),
  link: interfaceType === InterfaceType.Lan ? 'lan' : 'bluetooth',
  address: identifier,
  paperWidth: usualStarPaper(model),
  paperWidths: [58, 80, 112],
});

const printNow = async (receipt: Receipt, printerId: string) => {
  const [, make, link, address] =
    /^(epson|star)\/(\w+)\/(.+)$/.exec(printerId) ?? [];
  const interfaceType = Object.values(InterfaceType).find(
    type => type === link,
  );
  if (!interfaceType || !address) throw new PrinterError('notFound');
  return make === 'epson'
    ? printOnEpson(receipt, address)
    : printOnStar(receipt, interfaceType, address);
};

export const createThermalPrinters = (
  findLanTargets: () => Promise<LanTarget[]>,
): Printers => {
  const lastJobs = new Map<string, Promise<void>>();

  return {
    // A printer takes one connection at a time, so its jobs wait in line.
    print: (receipt, printerId) => {
      const turn = lastJobs.get(printerId) ?? Promise.resolve();
      const job = turn.then(() => printNow(receipt, printerId));
      lastJobs.set(printerId, job.catch(noop));
      return job;
    },

    discover: async onFound => {
      const targets = await findLanTargets();
      const searches = [
        discoverEpsons(targets, found => onFound(epson(found))),
        discoverStars(found => onFound(star(found))),
      ];
      // One make's failure is reported only once the other has had its time.
      await Promise.allSettled(searches);
      await Promise.all(searches);
    },

    atAddress: (make, address) =>
      make === 'epson'
        ? epson({address})
        : star({interfaceType: InterfaceType.Lan, identifier: address}),
  };
};
