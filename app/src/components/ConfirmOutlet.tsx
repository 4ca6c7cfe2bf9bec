import {useContext, useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {PaletteContext} from '../constants/palette';
import {Button} from './Button';
import {Columns} from './Columns';
import {Overlay} from './Overlay';
import {Text} from './Text';
import {ConfirmContext} from './useConfirm';

/**
 * Draws the open question. iOS shows a second modal only from inside the
 * first, so each dialog and sheet has an outlet, and the topmost one draws.
 */
export const ConfirmOutlet = () => {
  const {t} = useTranslation();
  const id = useId();
  const {question, setQuestion, topOutlet, addOutlet} =
    useContext(ConfirmContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  if (!question || topOutlet !== id) return null;

  const answer = (confirmed: boolean) => {
    setQuestion(null);
    question.resolve(confirmed);
  };

  return (
    <PaletteContext value={question.palette}>
      <Overlay
        placement="centre"
        title={question.title}
        onClose={() => answer(false)}
        footer={
          <Columns minWidth={120} gap={12}>
            <Button
              variant="outlined"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              variant={question.danger ? 'danger' : 'main'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
          </Columns>
        }>
        <Text tone="secondary">{question.message}</Text>
      </Overlay>
    </PaletteContext>
  );
};
