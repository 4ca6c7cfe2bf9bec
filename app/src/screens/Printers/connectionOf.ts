import {i18n} from '../../locales/i18n';
import type {Printer} from '../../printing/printers';
import {joinDetails} from '../../utils/format';

/** "Network · 192.168.1.50" */
export const connectionOf = ({link, address}: Printer) =>
  joinDetails(i18n.t(`printers.links.${link}`), address);
