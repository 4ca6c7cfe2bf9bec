import type {PropsWithChildren} from 'react';
import {Columns} from './Columns';

/** Two to a row on a phone, and up to four on a laptop. */
export const Tiles = ({children}: PropsWithChildren) => (
  <Columns minWidth={150} max={4} gap={12}>
    {children}
  </Columns>
);
