import {administer} from '../../dev/postgres';
import {findChromium} from './chromium';

try {
  await administer('select 1');
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
