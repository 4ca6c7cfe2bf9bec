import {ConfirmOutlet} from './ConfirmOutlet';
import {Overlay, type OverlayProps} from './Overlay';

/** A centred card, open for as long as it is rendered. */
export const Dialog = ({children, ...props}: OverlayProps) => (
  <Overlay {...props} placement="centre">
    {children}
    <ConfirmOutlet />
  </Overlay>
);
