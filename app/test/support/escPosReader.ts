import iconv from 'iconv-lite';

const CODE_PAGES = {0: 'cp437', 16: 'windows1252', 17: 'cp866', 18: 'cp852'};

/**
 * Reads a job as a TM-T88V would, and throws on any command that a receipt has
 * no use for, such as the one that opens the cash drawer.
 */
export const readEscPos = (bytes: Buffer) => {
  const paper = {lines: [], qrCodes: [], cuts: 0};
  const style = {bold: false, scale: 1};
  let codePage = 'cp437';
  let line = {text: '', ...style};
  let qr = {};
  let at = 0;

  const take = count => {
    if (at + count > bytes.length) throw new Error('A command is cut short.');
    return bytes.subarray(at, (at += count));
  };
  const choose = choices => {
    const [byte] = take(1);
    if (!(byte in choices)) throw new Error(`Bad argument ${byte} at ${at}.`);
    return choices[byte];
  };
  const symbol = () => {
    const [k, low, high] = take(3);
    const body = take(low + high * 256);
    if (k !== 0x6b || body[0] !== 49) throw new Error('Not a QR code.');
    if (body[1] === 67) qr = {cellSize: body[2]};
    else if (body[1] === 80) qr.code = body.subarray(3).toString('utf8');
    else if (body[1] === 81) paper.qrCodes.push(qr);
    else if (![65, 69].includes(body[1])) throw new Error('Bad QR function.');
  };
  const commands = {
    '1b40': () => Object.assign(style, {bold: false, scale: 1}),
    '1b45': () => (style.bold = choose([false, true])),
    '1b4d': () => choose(['font A']),
    '1b61': () => choose(['left', 'centre']),
    '1b74': () => (codePage = choose(CODE_PAGES)),
    '1c2e': () => 'single-byte text',
    '1d21': () => (style.scale = choose({0x00: 1, 0x11: 2})),
    '1d28': symbol,
    '1d56': () => (paper.cuts += choose([1, 1])),
  };

  while (at < bytes.length) {
    if (bytes[at] === 0x0d) {
      take(1);
    } else if (bytes[at] === 0x0a) {
      take(1);
      paper.lines.push(line);
      line = {text: '', ...style};
    } else if (bytes[at] >= 0x20) {
      line = {text: line.text + iconv.decode(take(1), codePage), ...style};
    } else {
      const name = take(2).toString('hex');
      if (!commands[name]) throw new Error(`Unknown command ${name}.`);
      commands[name]();
    }
  }
  if (line.text) throw new Error('Text was left in the buffer.');
  return paper;
};
