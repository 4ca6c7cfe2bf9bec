import {useCallback, useMemo, useState, type PropsWithChildren} from 'react';
import {ConfirmOutlet} from './ConfirmOutlet';
import {ConfirmContext, type OpenQuestion} from './useConfirm';

export const ConfirmProvider = ({children}: PropsWithChildren) => {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);

  const addOutlet = useCallback((id: string) => {
    setOutlets(ids => [...ids, id]);
    return () => setOutlets(ids => ids.filter(other => other !== id));
  }, []);

  const questions = useMemo(
    () => ({question, setQuestion, topOutlet: outlets.at(-1), addOutlet}),
    [question, outlets, addOutlet],
  );

  return (
    <ConfirmContext value={questions}>
      <ConfirmOutlet />
      {children}
    </ConfirmContext>
  );
};
