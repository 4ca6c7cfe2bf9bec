import {Button, type ButtonProps} from '../Button';
import {Notice} from '../Notice';
import {Stack} from '../Stack';
import type {Submission} from './useSchemaForm';

type Props = Omit<ButtonProps, 'onPress' | 'busy'> & {form: Submission};

/** Sends a form, and says above itself why that failed. */
export const SubmitButton = ({form, ...button}: Props) => (
  <Stack gap={12}>
    {form.error !== null && <Notice tone="red" message={form.error} />}
    <Button {...button} busy={form.busy} onPress={form.submit} />
  </Stack>
);
