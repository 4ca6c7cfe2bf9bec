import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Inline} from '../Inline';
import {Stack} from '../Stack';
import {Text} from '../Text';

export type FrameProps = {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  disabled?: boolean;
};

type Props = FrameProps & {children: ReactNode};

/** The label above a control, and its error or hint below. */
export const FieldFrame = ({label, hint, error, optional, children}: Props) => {
  const {t} = useTranslation();
  return (
    <Stack gap={8}>
      <Inline spread wrap gap={4}>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="small" tone="secondary">
            {t('common.optional')}
          </Text>
        )}
      </Inline>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
};
