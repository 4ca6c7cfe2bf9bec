import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's size, which is 0 until it has been laid out. */
export const useSize = () => {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden screen measures as zero.
    if (layout.width > 0) setSize(layout);
  };
  return {...size, onLayout};
};
