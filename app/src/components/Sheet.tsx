import {useLayout} from '../utils/useLayout';
import {ConfirmOutlet} from './ConfirmOutlet';
import {Overlay, type OverlayProps} from './Overlay';

/** Under the thumb on a phone, and centred on a wide screen. */
export const Sheet = ({children, ...props}: OverlayProps) => {
  const {split} = useLayout();
  return (
    <Overlay {...props} placement={split ? 'centre' : 'bottom'}>
      {children}
      <ConfirmOutlet />
    </Overlay>
  );
};
