import {Screen, type ScreenProps} from '../Screen';
import {SubmitButton} from './SubmitButton';
import {useLeaveGuard} from './useLeaveGuard';
import type {Submission} from './useSchemaForm';

type Props = Omit<ScreenProps, 'footer'> & {
  form: Submission;
  submitLabel: string;
};

export const FormScreen = ({form, submitLabel, ...screen}: Props) => {
  useLeaveGuard(form.unsaved);
  return (
    <Screen
      {...screen}
      footer={<SubmitButton form={form} label={submitLabel} />}
    />
  );
};
