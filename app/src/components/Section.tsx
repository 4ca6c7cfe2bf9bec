import type {PropsWithChildren} from 'react';
import {SectionTitle, type SectionTitleProps} from './SectionTitle';
import {Stack} from './Stack';

export const Section = ({
  children,
  ...heading
}: PropsWithChildren<SectionTitleProps>) => (
  <Stack gap={12}>
    <SectionTitle {...heading} />
    {children}
  </Stack>
);
