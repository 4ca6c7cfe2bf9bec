import {omit} from 'es-toolkit';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';
import {PaletteContext, usePalette} from '../../constants/palette';
import type {LayerProps} from '../device';

/** By id, from the lowest to the topmost. */
type Layers = Record<string, Omit<LayerProps, 'label'>>;
type SetLayers = Dispatch<SetStateAction<Layers>>;

const UpperLayers = createContext<SetLayers | null>(null);

const FirstLayer = (first: LayerProps) => {
  const [upper, setUpper] = useState<Layers>({});
  const top = Object.values(upper).at(-1) ?? first;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => top.onClose?.()}>
      <UpperLayers value={setUpper}>
        {Object.entries({first, ...upper}).map(([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={layer !== top}
            onAccessibilityEscape={() => layer.onClose?.()}
            style={StyleSheet.absoluteFill}>
            {layer.children}
          </View>
        ))}
      </UpperLayers>
    </Modal>
  );
};

/** Is drawn by the first layer, so of the contexts between them it keeps only the palette. */
const UpperLayer = ({
  setUpper,
  onClose,
  children,
}: LayerProps & {setUpper: SetLayers}) => {
  const id = useId();
  const palette = usePalette();

  useLayoutEffect(() => {
    // A layer makes room only for a keyboard that it saw rise.
    Keyboard.dismiss();
    return () => setUpper(layers => omit(layers, [id]));
  }, [setUpper, id]);

  useLayoutEffect(() => {
    const themed = <PaletteContext value={palette}>{children}</PaletteContext>;
    setUpper(layers => ({...layers, [id]: {onClose, children: themed}}));
  }, [setUpper, id, palette, onClose, children]);

  return null;
};

/**
 * A sheet that opens from a sheet shares its modal. When two nested modals close
 * together, iOS dismisses only the inner one, and the outer one blocks the app.
 */
export const PhoneLayer = (props: LayerProps) => {
  const setUpper = use(UpperLayers);
  return setUpper ? (
    <UpperLayer {...props} setUpper={setUpper} />
  ) : (
    <FirstLayer {...props} />
  );
};
