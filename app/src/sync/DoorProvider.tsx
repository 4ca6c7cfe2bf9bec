import type {PropsWithChildren} from 'react';

export const DoorProvider = ({children}: PropsWithChildren) => children;
