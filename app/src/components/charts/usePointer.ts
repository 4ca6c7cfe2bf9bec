import {useState} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';

/** Where a finger last touched a view, or where the mouse is over it. */
export const usePointer = () => {
  const [point, setPoint] = useState<{x: number; y: number} | null>(null);
  const follow = ({nativeEvent}: GestureResponderEvent) =>
    setPoint({x: nativeEvent.locationX, y: nativeEvent.locationY});

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: follow,
    onResponderMove: follow,
    // The touch has become a scroll.
    onResponderTerminate: () => setPoint(null),
    onPointerMove: ({nativeEvent}) =>
      setPoint({x: nativeEvent.offsetX, y: nativeEvent.offsetY}),
    onPointerLeave: ({nativeEvent}) => {
      if (nativeEvent.pointerType === 'mouse') setPoint(null);
    },
  };
  return {point, handlers};
};
