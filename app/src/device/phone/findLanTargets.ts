import NetInfo from '@react-native-community/netinfo';
import {range} from 'es-toolkit';
import {Platform} from 'react-native';
import {EPSON_DISCOVERY_PORT} from '../../printing/epson/discoverEpsons';

const BROADCAST = '255.255.255.255';

const neighbours = async () => {
  const network = await NetInfo.fetch();
  const ownAddress =
    network.type === 'wifi' || network.type === 'ethernet'
      ? network.details.ipAddress
      : null;
  const prefix = ownAddress?.match(/^[1-9]\d*\.\d+\.\d+\./)?.[0];
  return prefix ? range(1, 255).map(last => prefix + last) : [];
};

/** iOS lets an app broadcast only with an entitlement that Apple must grant. */
export const findLanTargets = async () => {
  const hosts = Platform.OS === 'ios' ? await neighbours() : [BROADCAST];
  return hosts.map(host => ({host, port: EPSON_DISCOVERY_PORT}));
};
