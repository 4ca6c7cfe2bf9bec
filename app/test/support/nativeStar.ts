import {DeviceEventEmitter} from 'react-native';

// The native half of Star's library, as far as its TypeScript shows it. Star's
// own builder, printer and error classes run on top of this.

const healthy = () => ({
  emulation: 'StarPRNT',
  coverOpen: false,
  paperEmpty: false,
  /** By call or searched interface: the `type` and `errorCode` to fail with. */
  failures: {},
  nearby: [],
  calls: [],
  opened: null,
  jobs: [],
  uploadsDiagnostics: true,
});

export const star = healthy();
export const resetStar = () => Object.assign(star, healthy());

const call = async name => {
  star.calls.push(name);
  if (star.failures[name]) throw {code: star.failures[name]};
};

let handles = 0;
const wrapper = methods => ({
  addListener() {},
  removeListeners() {},
  init: async () => `handle ${handles++}`,
  dispose: async () => {},
  getReserved: async () => ({}),
  ...methods,
});

export const starModules = {
  StarPrinterWrapper: wrapper({
    open: (_handle, interfaceType, identifier) => {
      star.opened = {interfaceType, identifier};
      return call('open');
    },
    getModel: async () => 'SM_L200',
    getEmulation: async () => star.emulation,
    getStatus: async () => star,
    print: async (_handle, commands) => {
      await call('print');
      star.jobs.push(JSON.parse(commands));
    },
    close: () => call('close'),
    dispose: () => call('dispose'),
  }),
  StarPrinterStatusWrapper: wrapper({
    getHasError: async status => status.coverOpen || status.paperEmpty,
    getCoverOpen: async status => status.coverOpen,
    getPaperEmpty: async status => status.paperEmpty,
    getPaperNearEmpty: async () => false,
    getDrawerOpenCloseSignal: async () => false,
    getStatusDetail: async () => ({}),
  }),
  StarIO10ErrorWrapper: wrapper({
    getType: async failure => failure.type,
    getMessage: async failure => failure.type,
    getErrorCode: async failure => failure.errorCode ?? 0,
    getStatus: async failure => failure.status,
  }),
  StarDeviceDiscoveryManagerWrapper: wrapper({
    init: async interfaceTypes => ({interfaceTypes}),
    startDiscovery: async identifier => {
      await Promise.all(identifier.interfaceTypes.map(call));
      setTimeout(() => {
        for (const printer of star.nearby) {
          if (!identifier.interfaceTypes.includes(printer.interfaceType))
            continue;
          DeviceEventEmitter.emit('PrinterFound', {
            identifier,
            reserved: {},
            ...printer,
          });
        }
        DeviceEventEmitter.emit('DiscoveryFinished', {identifier});
      });
    },
  }),
  StarPrinterSettingWrapper: wrapper({init: async () => null}),
  StarPrinterSettingFirmwareWrapper: wrapper({}),
  StarIO10DiagInfoUploadWrapper: {
    setIsEnabled: async enabled => {
      star.uploadsDiagnostics = enabled;
    },
  },
};
