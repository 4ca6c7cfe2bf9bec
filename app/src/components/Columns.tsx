import {clamp} from 'es-toolkit';
import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSize} from '../utils/useSize';

type Props = {
  /** The narrowest that a column may be. */
  minWidth?: number;
  max?: number;
  gap?: number;
  children: ReactNode;
};

/** As many equal columns as fit. A last row with fewer children fills the width. */
export const Columns = ({
  minWidth = 320,
  max = 3,
  gap = 16,
  children,
}: Props) => {
  const window = useWindowDimensions();
  const {width, onLayout} = useSize();
  const cells = Children.toArray(children);
  const fitting = clamp(
    Math.floor((width || window.width) / (minWidth + gap)),
    1,
    max,
  );
  // Four children in room for three look better as two rows of two.
  const count = Math.ceil(cells.length / Math.ceil(cells.length / fitting));

  return (
    <View onLayout={onLayout} style={[styles.columns, {margin: -gap / 2}]}>
      {cells.map((cell, index) => (
        <View
          key={isValidElement(cell) ? cell.key : index}
          style={[
            styles.cell,
            {width: `${Math.floor(100 / count)}%`, padding: gap / 2},
          ]}>
          {cell}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1},
});
