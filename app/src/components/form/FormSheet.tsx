import type {OverlayProps} from '../Overlay';
import {Sheet} from '../Sheet';
import {SubmitButton} from './SubmitButton';
import {useConfirmDiscard, useLeaveGuard} from './useLeaveGuard';
import type {Submission} from './useSchemaForm';

type Props = Omit<OverlayProps, 'footer'> & {
  form: Submission;
  submitLabel: string;
  danger?: boolean;
  onClose: () => void;
};

export const FormSheet = ({
  form,
  submitLabel,
  danger,
  onClose,
  ...sheet
}: Props) => {
  const confirmDiscard = useConfirmDiscard();
  useLeaveGuard(form.unsaved);
  const close = async () => {
    // Closing now would hide a failure and lose what was typed.
    if (form.busy) return;
    if (!form.unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={danger ? 'danger' : 'main'}
        />
      }
    />
  );
};
