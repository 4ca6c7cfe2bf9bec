import {StarXpandCommand} from 'react-native-star-io10';
import {layOut} from '../layout';
import type {Receipt} from '../receipt';

const {MagnificationParameter, Printer} = StarXpandCommand;

const COLUMNS = {58: 32, 80: 48, 112: 69};

export const starCommands = ({blocks, paperWidth}: Receipt) => {
  // Other national sets put their own signs in place of $, # and @.
  const page =
    new StarXpandCommand.PrinterBuilder().styleInternationalCharacter(
      Printer.InternationalCharacterType.Usa,
    );

  for (const line of layOut(blocks, COLUMNS[paperWidth])) {
    if (line.kind === 'text') {
      page
        .styleBold(line.bold)
        .styleMagnification(new MagnificationParameter(line.scale, line.scale))
        .actionPrintText(`${line.text}\n`);
    } else {
      page
        .styleAlignment(Printer.Alignment.Center)
        .actionPrintQRCode(
          new Printer.QRCodeParameter(line.code)
            .setLevel(Printer.QRCodeLevel.M)
            .setCellSize(line.cellSize),
        )
        .styleAlignment(Printer.Alignment.Left);
    }
  }
  page.actionCut(Printer.CutType.Partial);

  return new StarXpandCommand.StarXpandCommandBuilder()
    .addDocument(new StarXpandCommand.DocumentBuilder().addPrinter(page))
    .getCommands();
};
