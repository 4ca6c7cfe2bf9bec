import {Button, type ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {TransferProgress} from './TransferProgress';
import type {Progress} from './useTransfer';

type Props = ButtonProps & {
  job: {progress: Progress | null; error: string | null; stop: () => void};
};

/** A step's main button, which gives way to its progress. */
export const StepFooter = ({job: {progress, error, stop}, ...button}: Props) =>
  progress ? (
    <TransferProgress {...progress} onStop={stop} />
  ) : (
    <>
      {error !== null && <Notice tone="red" message={error} />}
      <Button {...button} />
    </>
  );
