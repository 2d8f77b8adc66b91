import { useTerminalRemedy, type TerminalRemedy } from '@attendance/client';
import type { ReactElement } from 'react';
import { Button, ErrorBanner, toast } from '../../../components';

interface Props {
  remedies: TerminalRemedy[];
  /** They stand under a better choice. */
  lesser?: boolean;
  onDone?(): void;
}

export function RemedyButtons({
  remedies,
  lesser,
  onDone,
}: Props): ReactElement {
  const apply = useTerminalRemedy(message => {
    onDone?.();
    toast(message);
  });
  return (
    <>
      <ErrorBanner error={apply.error} />
      {remedies.map((remedy, index) => (
        <Button
          key={remedy.label}
          compact
          variant={index === 0 && !lesser ? 'secondary' : 'link'}
          label={remedy.label}
          disabled={apply.isPending}
          busy={apply.isPending && apply.variables.label === remedy.label}
          onPress={() => apply.mutate(remedy)}
        />
      ))}
    </>
  );
}
