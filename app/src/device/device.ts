import type {ComponentType, ReactNode} from 'react';
import type {Printers} from '../printing/printers';

export type CameraViewProps = {
  active: boolean;
  torch: boolean;
  /** Called for every frame that shows a code, so also many times for one. */
  onCode: (code: string) => void;
  onReady: (camera: {hasTorch: boolean}) => void;
  onUnavailable: (reason: 'denied' | 'missing') => void;
};

export type DatePickerProps = {
  mode: 'date' | 'time';
  /** Wall-clock text, `YYYY-MM-DD` or `HH:mm`, so that no zone can shift it. */
  value: string | null;
  label: string;
  onChange: (value: string) => void;
  /** Drawn in place of the value. */
  children?: ReactNode;
};

export type LayerProps = {
  label: string;
  /** For Escape and Android's Back. */
  onClose?: () => void;
  children: ReactNode;
};

export type PickedFile = {
  name: string;
  size: number;
  readBase64: () => Promise<string>;
};

export type Signal = 'tap' | 'admitted' | 'warning' | 'refused';

/** Everything that differs between a phone and a browser. */
export type Device = {
  /** Null on a phone, which asks for its server once. */
  serverUrl: string | null;
  CameraView: ComponentType<CameraViewProps>;
  /** Null where the system has no settings page that an app may open. */
  openSettings: (() => void) | null;
  /** Fills a field's frame, shows the value and opens the system's picker. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Lays a sheet or a dialog over the whole window. */
  Layer: ComponentType<LayerProps>;
  /** Makes a browser ask before it closes or reloads. Returns the function that stops that. */
  askBeforeClosing: () => () => void;
  printers: Printers;
  tokenStore: {
    read: () => Promise<string | null>;
    write: (token: string) => Promise<void>;
    clear: () => Promise<void>;
  };
  files: {
    /** A phone writes the file and shares it. A browser downloads it. */
    download: (file: {
      url: string;
      headers: Record<string, string>;
      name: string;
    }) => Promise<void>;
    pickSpreadsheet: () => Promise<PickedFile | null>;
  };
  sharing: {
    /** Null where the system has no share sheet. */
    shareLink: ((link: {title: string; url: string}) => Promise<void>) | null;
    copy: (text: string) => Promise<void>;
  };
  feedback: {
    signal: (signal: Signal) => void;
    /** Returns the function that lets the screen sleep again. */
    keepAwake: () => () => void;
  };
};
