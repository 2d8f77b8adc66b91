import { connect, keyOf, useRead } from '@attendance/client';
import { peopleCalls, type Employee } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { MeContext, QueryState } from '../kit';
import { Layout } from './Layout';
import { SignInPage } from './SignInPage';

function SignedIn({ onSignedOut }: { onSignedOut(): void }): ReactNode {
  const profile = useRead(peopleCalls.profile);
  return (
    <QueryState query={profile} quiet>
      {me => (
        <MeContext value={me}>
          <Layout onSignedOut={onSignedOut} />
        </MeContext>
      )}
    </QueryState>
  );
}

/** Scripts cannot see the session cookie, so we take it to be there until the server refuses a call. */
export function SessionGate(): ReactNode {
  const queries = useQueryClient();
  const [endedBy, setEndedBy] = useState<string>();

  useEffect(() => {
    connect({ baseUrl: () => '', token: () => null, onSessionEnd: setEndedBy });
  }, []);

  function enter(employee: Employee): void {
    queries.clear();
    queries.setQueryData(keyOf(peopleCalls.profile), employee);
    setEndedBy(undefined);
  }

  return endedBy ? (
    <SignInPage replaced={endedBy === 'other_device'} onSignedIn={enter} />
  ) : (
    <SignedIn onSignedOut={() => setEndedBy('signed_out')} />
  );
}
