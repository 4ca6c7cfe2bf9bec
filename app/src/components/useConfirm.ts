import {noop} from 'es-toolkit';
import {createContext, useCallback, useContext} from 'react';
import {usePalette} from '../constants/palette';
import type {Palette} from '../constants/theme';
import {useAction} from './useAction';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

export type OpenQuestion = Question & {
  palette: Palette;
  resolve: (confirmed: boolean) => void;
};

type Questions = {
  question: OpenQuestion | null;
  setQuestion: (question: OpenQuestion | null) => void;
  topOutlet?: string;
  addOutlet: (id: string) => () => void;
};

export const ConfirmContext = createContext<Questions>({
  question: null,
  setQuestion: noop,
  addOutlet: () => noop,
});

/** `if (await confirm({...}))`. React Native's Alert does nothing in a browser. */
export const useConfirm = () => {
  const {setQuestion} = useContext(ConfirmContext);
  const palette = usePalette();
  return useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve =>
        setQuestion({...question, palette, resolve}),
      ),
    [setQuestion, palette],
  );
};

/** `useAction`, once the question has been answered with yes. */
export const useConfirmedAction = (
  question: Question,
  action: () => unknown,
) => {
  const confirm = useConfirm();
  return useAction(async () => (await confirm(question)) && action());
};
