import {noop} from 'es-toolkit';
import {
  InterfaceType,
  StarDeviceDiscoveryManagerFactory,
} from 'react-native-star-io10';
import {isBeforeAndroid12, prepareStar} from './prepareStar';
import {withFault} from './starFaults';

export type FoundStar = {
  interfaceType: InterfaceType;
  identifier: string;
  model?: string;
};

const LAN_SEARCH_MS = 2000;
const BLUETOOTH_SEARCH_MS = 6000;

const search = async (
  interfaceTypes: InterfaceType[],
  durationMs: number,
  onFound: (found: FoundStar) => void,
) => {
  await prepareStar(interfaceTypes);
  const manager =
    await StarDeviceDiscoveryManagerFactory.create(interfaceTypes);
  manager.discoveryTime = durationMs;
  manager.onPrinterFound = ({connectionSettings, information}) =>
    onFound({
      interfaceType: connectionSettings.interfaceType,
      identifier: connectionSettings.identifier,
      model:
        information?.model === 'Unknown'
          ? undefined
          : information?.model.replace(/_/g, '-'),
    });
  await new Promise<void>((resolve, reject) => {
    manager.onDiscoveryFinished = resolve;
    manager.startDiscovery().catch(reject);
  });
};

/** Searches each link alone, so that one that is off does not hide the other. */
export const discoverStars = async (onFound: (found: FoundStar) => void) => {
  // A door with a Bluetooth printer and no Wi-Fi has nothing to be warned of.
  await search([InterfaceType.Lan], LAN_SEARCH_MS, onFound).catch(noop);

  const bluetooth = isBeforeAndroid12()
    ? [InterfaceType.Bluetooth]
    : [InterfaceType.Bluetooth, InterfaceType.BluetoothLE];
  await search(bluetooth, BLUETOOTH_SEARCH_MS, onFound).catch(error => {
    throw withFault(error);
  });
};
