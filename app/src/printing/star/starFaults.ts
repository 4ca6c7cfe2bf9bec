import {
  StarIO10Error,
  StarIO10ErrorCode,
  StarIO10IllegalDeviceStateError,
  StarIO10InUseError,
  StarIO10NotFoundError,
  StarIO10UnprintableError,
  type StarPrinterStatus,
} from 'react-native-star-io10';
import {PrinterError, type PrinterFault} from '../printers';

const FAULTS_BY_CLASS = [
  [StarIO10NotFoundError, 'notFound'],
  // No network, or a printer that is not paired.
  [StarIO10IllegalDeviceStateError, 'notFound'],
  [StarIO10InUseError, 'busy'],
] as const;

export const faultInStatus = (status?: StarPrinterStatus) => {
  if (status?.coverOpen) return 'coverOpen';
  if (status?.paperEmpty) return 'outOfPaper';
  return null;
};

const faultInError = (error: StarIO10Error): PrinterFault => {
  if (error.errorCode === StarIO10ErrorCode.BluetoothUnavailable) {
    return 'bluetoothOff';
  }
  const known = FAULTS_BY_CLASS.find(([type]) => error instanceof type);
  const status =
    error instanceof StarIO10UnprintableError ? error.status : undefined;
  return known?.[1] ?? faultInStatus(status) ?? 'failed';
};

export const withFault = (error: unknown) =>
  error instanceof StarIO10Error
    ? new PrinterError(faultInError(error), error)
    : error;
