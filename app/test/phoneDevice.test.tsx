import '../src/device/phone/polyfills';
import '../src/locales/i18n';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import {fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {NativeModules, Platform, Vibration} from 'react-native';
import {findLanTargets} from '../src/device/phone/findLanTargets';
import {phoneDevice} from '../src/device/phone/phoneDevice';
import {DeviceContext} from '../src/device/useDevice';
import {camera, showCode} from './support/nativeCamera';

const {CameraView, DatePicker, feedback, files} = phoneDevice;
const {ReactNativeFs, ReactNativeKCKeepAwake, RNDocumentPicker, RNShare} =
  NativeModules;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('the camera', () => {
  const open = async state => {
    Object.assign(camera, {allowed: true, device: {hasTorch: true}}, state);
    const events = {
      onCode: jest.fn(),
      onReady: jest.fn(),
      onUnavailable: jest.fn(),
    };
    await renderAsync(<CameraView active torch {...events} />);
    return events;
  };

  test('reads codes with the torch on', async () => {
    const {onCode, onReady} = await open({});
    await showCode('7K3M9QXT2B4D6F8H');

    expect(onReady.mock.calls).toEqual([[{hasTorch: true}]]);
    expect(onCode.mock.calls).toEqual([['7K3M9QXT2B4D6F8H']]);
    expect(camera.view.torchMode).toBe('on');
  });

  test('leaves a missing torch alone', async () => {
    await open({device: {hasTorch: false}});
    expect(camera.view.torchMode).toBeUndefined();
  });

  test('says when there is none', async () => {
    const {onUnavailable} = await open({device: undefined});
    expect(onUnavailable.mock.calls).toEqual([['missing']]);
  });

  test('says when it is denied, and starts once it is allowed', async () => {
    const events = await open({allowed: false});
    expect(events.onUnavailable.mock.calls).toEqual([['denied']]);
    expect(camera.view).toBeNull();

    camera.allowed = true;
    await screen.rerenderAsync(<CameraView active torch {...events} />);
    expect(events.onReady).toHaveBeenCalledTimes(1);
    expect(camera.view.isActive).toBe(true);
  });
});

test.each(['ios', 'android'])('each verdict feels different on %s', system => {
  Platform.OS = system;
  ['admitted', 'warning', 'refused'].forEach(feedback.signal);

  const patterns = Vibration.vibrate.mock.calls.map(([pattern]) => pattern);
  expect(patterns.map(([wait]) => wait)).toEqual([0, 0, 0]);
  expect(new Set(patterns.map(({length}) => length)).size).toBe(3);
});

test('the screen stays awake until the last holder lets go', () => {
  const [first, second] = [feedback.keepAwake(), feedback.keepAwake()];
  first();
  expect(ReactNativeKCKeepAwake.deactivate).not.toHaveBeenCalled();
  second();
  expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalled();
});

test.each([
  ['date', '2027-01-15', 'Jan 15, 2027', '2027-03-14'],
  ['time', '23:00', '23:00', '02:30'],
])(
  'the %s picker answers in wall-clock text',
  async (mode, value, shown, picked) => {
    const onChange = jest.fn();
    await renderAsync(
      <DeviceContext value={phoneDevice}>
        <DatePicker {...{mode, value, onChange}} label="Starts" />
      </DeviceContext>,
    );

    fireEvent.press(screen.getByRole('button', {name: `Starts: ${shown}`}));
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date('2027-03-14T02:30Z'),
    );
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(onChange.mock.calls).toEqual([[picked]]);
  },
);

describe('files', () => {
  const report = {url: 'http://127.0.0.1/r', headers: {}, name: '../a b.csv'};

  test('a report is written inside the cache and shared', async () => {
    ReactNativeFs.downloadFile.mockResolvedValue({statusCode: 200});
    await files.download(report);
    expect(RNShare.open.mock.calls[0][0].urls).toEqual([
      'file:///caches/..-a-b.csv',
    ]);
  });

  test('a refusal is not shared as if it were the report', async () => {
    ReactNativeFs.downloadFile.mockResolvedValue({statusCode: 403});
    await expect(files.download(report)).rejects.toThrow('403');
    expect(RNShare.open).not.toHaveBeenCalled();
  });

  test('a picked guest list is read from a copy that is then deleted', async () => {
    RNDocumentPicker.pick.mockResolvedValue([
      {uri: 'content://7', name: 'list.csv', size: 2},
    ]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///my%20cache/import'},
    ]);
    ReactNativeFs.readFile.mockResolvedValue('QWw=');

    const file = await files.pickSpreadsheet();
    expect(await file.readBase64()).toBe('QWw=');
    expect(ReactNativeFs.unlink).toHaveBeenCalledWith('/my cache/import');
  });

  test('closing the picker is no error', async () => {
    RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await files.pickSpreadsheet()).toBeNull();
  });
});

test('iOS looks for printers in its own /24, and nowhere on mobile data', async () => {
  NetInfo.fetch.mockResolvedValueOnce({
    type: 'wifi',
    details: {ipAddress: '127.0.7.20'},
  });
  const targets = await findLanTargets();
  expect(targets).toHaveLength(254);
  expect(targets.at(-1)).toEqual({host: '127.0.7.254', port: 3289});

  NetInfo.fetch.mockResolvedValueOnce({type: 'cellular', details: {}});
  expect(await findLanTargets()).toEqual([]);
});
