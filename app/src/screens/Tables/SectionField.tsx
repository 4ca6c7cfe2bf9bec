import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TextBox} from '../../components/form/TextBox';
import {useField, type FieldProps} from '../../components/form/useField';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  sections: string[];
};

/** Typed, or picked from the sections that the venue already has. */
export const SectionField = <Values extends FieldValues, Output>({
  sections,
  ...props
}: Props<Values, Output>) => {
  const {t} = useTranslation();
  const {field, frame} = useField<Values, Output>(props);
  const others = sections.filter(section => section !== field.value);
  return (
    <Stack gap={8}>
      <TextBox
        {...frame}
        optional
        ref={field.ref}
        autoComplete="off"
        placeholder={t('tables.fields.sectionExample')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={props.form.submit}
      />
      {others.length > 0 && (
        <Inline wrap gap={8}>
          {others.map(section => (
            <Button
              key={section}
              size="small"
              variant="outlined"
              label={section}
              onPress={() => field.onChange(section)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
};
