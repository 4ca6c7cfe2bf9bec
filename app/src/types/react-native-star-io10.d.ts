// The part of Star's package that we call. Its own sources fail strict checks,
// so tsconfig.json points here, and the tests run our calls on the real package.

export enum InterfaceType {
  Lan = 'Lan',
  Bluetooth = 'Bluetooth',
  BluetoothLE = 'BluetoothLE',
}

export enum StarPrinterEmulation {
  StarLine = 'StarLine',
  StarPRNT = 'StarPRNT',
  EscPos = 'EscPos',
}

export class StarConnectionSettings {
  interfaceType: InterfaceType;
  identifier: string;
  autoSwitchInterface: boolean;
}

export class StarPrinterStatus {
  readonly coverOpen: boolean;
  readonly paperEmpty: boolean;
}

export class StarPrinter {
  constructor(settings: StarConnectionSettings);
  readonly connectionSettings: StarConnectionSettings;
  readonly information?: {model: string; emulation: StarPrinterEmulation};
  open(): Promise<void>;
  getStatus(): Promise<StarPrinterStatus>;
  print(commands: string): Promise<void>;
  close(): Promise<void>;
  dispose(): Promise<void>;
}

export class StarDeviceDiscoveryManager {
  discoveryTime: number;
  onPrinterFound: (printer: StarPrinter) => void;
  onDiscoveryFinished: () => void;
  startDiscovery(): Promise<void>;
}

export const StarDeviceDiscoveryManagerFactory: {
  create(types: InterfaceType[]): Promise<StarDeviceDiscoveryManager>;
};

export const StarIO10DiagInfoUpload: {instance: {isEnabled: boolean}};

export enum StarIO10ErrorCode {
  BluetoothUnavailable = 2000,
}

export class StarIO10Error extends Error {
  readonly errorCode: number;
}
export class StarIO10NotFoundError extends StarIO10Error {}
export class StarIO10IllegalDeviceStateError extends StarIO10Error {}
export class StarIO10InUseError extends StarIO10Error {}
export class StarIO10UnprintableError extends StarIO10Error {
  readonly status?: StarPrinterStatus;
}

export namespace StarXpandCommand {
  class MagnificationParameter {
    constructor(width: number, height: number);
  }

  namespace Printer {
    enum Alignment {
      Left = 'Left',
      Center = 'Center',
    }
    enum CutType {
      Partial = 'Partial',
    }
    enum InternationalCharacterType {
      Usa = 'Usa',
    }
    enum QRCodeLevel {
      M = 'M',
    }
    class QRCodeParameter {
      constructor(content: string);
      setLevel(level: QRCodeLevel): this;
      setCellSize(dots: number): this;
    }
  }

  class PrinterBuilder {
    styleInternationalCharacter(type: Printer.InternationalCharacterType): this;
    styleAlignment(alignment: Printer.Alignment): this;
    styleBold(bold: boolean): this;
    styleMagnification(parameter: MagnificationParameter): this;
    actionPrintText(text: string): this;
    actionPrintQRCode(parameter: Printer.QRCodeParameter): this;
    actionCut(type: Printer.CutType): this;
  }

  class DocumentBuilder {
    addPrinter(builder: PrinterBuilder): this;
  }

  class StarXpandCommandBuilder {
    addDocument(builder: DocumentBuilder): this;
    getCommands(): Promise<string>;
  }
}
