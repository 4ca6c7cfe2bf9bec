import {zodResolver} from '@hookform/resolvers/zod';
import {isEqual, omitBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {ApiFailure, failedWith, messageOf} from '../../api/failure';
import {i18n} from '../../locales/i18n';

type Options<Values extends FieldValues, Output> = {
  schema: z.ZodType<Output, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /**
   * Throw, as `unwrap()` does, to show a failure and keep what was typed. An
   * edit sends only `changes`, so that a colleague's edit of the rest stands.
   */
  onSubmit: (values: Output, changes: Partial<Output>) => Promise<unknown>;
};

/** What a form's frame and its submit button need to know. */
export type Submission = {
  submit: () => void;
  busy: boolean;
  unsaved: boolean;
  error: string | null;
};

/** For a part of a form that lives in a file of its own. */
export type SchemaForm<Schema extends z.ZodType<unknown, FieldValues>> =
  UseFormReturn<z.input<Schema>, unknown, z.output<Schema>> & Submission;

const fallbackMessage = ({input}: {input?: unknown}) =>
  input == null || input === '' ? 'required' : 'invalid';

/** react-hook-form, checked by a schema from the contract and sent once. */
export const useSchemaForm = <
  Values extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  defaults,
  onSubmit,
}: Options<Values, Output>) => {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, {error: fallbackMessage}),
    defaultValues: defaults,
  });
  const {isDirty, isSubmitting, errors} = form.formState;
  const [failure, setFailure] = useState<string | null>(null);
  const sending = useRef(false);

  const showFailure = (error: unknown) => {
    const fields = Object.entries(
      error instanceof ApiFailure ? error.fields : {},
    ).filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of fields) {
      form.setError(name as Path<Values>, {message}, {shouldFocus: true});
    }
    // A conflict's own words say more than a field can.
    if (fields.length === 0 || failedWith(error, 409))
      setFailure(messageOf(error));
  };

  const send = async (values: Output) => {
    const opened = schema.safeParse(form.formState.defaultValues).data;
    const changes = omitBy(values, (value, key) =>
      isEqual(value, opened?.[key]),
    );
    try {
      await onSubmit(values, changes);
      form.reset(form.getValues(), {keepValues: true});
    } catch (error) {
      showFailure(error);
    }
  };

  const submission: Submission = {
    submit: async () => {
      if (sending.current) return;
      sending.current = true;
      setFailure(null);
      await form
        .handleSubmit(send)()
        .finally(() => (sending.current = false));
    },
    busy: isSubmitting,
    unsaved: isDirty && !isSubmitting,
    // The field at fault may have scrolled out of view.
    error:
      failure ??
      (Object.keys(errors).length > 0 ? i18n.t('errors.checkFields') : null),
  };
  return {...form, ...submission};
};
