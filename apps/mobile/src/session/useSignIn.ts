import { call, type CallError } from '@attendance/client';
import { accountCalls } from '@attendance/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { inBrowser } from '../services/config';
import { deviceId } from '../services/device';
import { beginSession } from './session';

export interface Credentials {
  email: string;
  password: string;
  /** With an activation code, the password is a new one. */
  code?: string;
}

export function useSignIn(): UseMutationResult<void, CallError, Credentials> {
  return useMutation({
    async mutationFn({ code, ...credentials }) {
      const body = {
        ...credentials,
        deviceId: await deviceId(),
        browser: inBrowser,
      };
      await beginSession(
        code === undefined
          ? await call(accountCalls.signIn, { body })
          : await call(accountCalls.activate, { body: { ...body, code } }),
      );
    },
  });
}
