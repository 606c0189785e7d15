import { authTokensSchema } from '@tawny/domain/api';
import type { AuthTokens } from '@tawny/domain/api';
import { pullAllRecords } from '@tawny/domain/sync';
import type { SyncRecord } from '@tawny/domain/sync';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useGetReplica } from './useGetReplica';
import { useAccountServices } from '../../context/AccountContext';
import { createRecordServer } from '../../services/account/recordServer';

/** The device last synced with another account, and the new account has records too. */
export interface AccountConflict {
  tokens: AuthTokens;
  email: string;
  localRecords: SyncRecord[];
  cloudRecords: SyncRecord[];
}

export type ConflictChoice = 'merge' | 'replace';

type SignInStep =
  | { name: 'email'; email?: string }
  | { name: 'code'; email: string }
  | { name: 'conflict'; conflict: AccountConflict };

interface SignInFlow {
  step: SignInStep;
  requestCode: (email: string) => Promise<void>;
  editEmail: (email: string) => void;
  verifyCode: (email: string, code: string) => Promise<void>;
  resolveConflict: (conflict: AccountConflict, choice: ConflictChoice) => Promise<void>;
}

/** The learner stays a guest, with local data untouched, until the last step succeeds. */
export function useSignIn(): SignInFlow {
  const { session } = useAccountServices();
  const { guestApi } = session;
  const getReplica = useGetReplica();
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  // A code works once, so a retry after a later failure reuses the tokens that it gave.
  const unusedTokensRef = useRef<AuthTokens>(undefined);
  const isMountedRef = useRef(false);

  function revokeUnusedTokens(): void {
    if (unusedTokensRef.current) {
      session.revokeTokens(unusedTokensRef.current);
      unusedTokensRef.current = undefined;
    }
  }

  const handleUnmount = useEffectEvent(revokeUnusedTokens);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      handleUnmount();
    };
  }, []);

  /** Completes even if the screen closes meanwhile, so `tokens` are unused only after a failure. */
  async function startSession(
    tokens: AuthTokens,
    email: string,
    replacementRecords?: SyncRecord[],
  ): Promise<void> {
    unusedTokensRef.current = undefined;
    try {
      if (replacementRecords) {
        await (await getReplica()).replaceRecords(replacementRecords);
      }
      await session.signIn(tokens, email);
    } catch (error) {
      unusedTokensRef.current = tokens;
      throw error;
    }
  }

  async function findConflict(
    tokens: AuthTokens,
    email: string,
  ): Promise<AccountConflict | undefined> {
    const replica = await getReplica();
    const previousUid = replica.getCheckpoint().uid;
    const localRecords = replica.listRecords();
    if (!previousUid || previousUid === tokens.uid || localRecords.length === 0) {
      return undefined;
    }
    const server = createRecordServer(guestApi, { accessToken: tokens.accessToken });
    const cloudRecords = await pullAllRecords(server);
    return cloudRecords.length > 0 ? { tokens, email, localRecords, cloudRecords } : undefined;
  }

  return {
    step,
    editEmail: (email) => setStep({ name: 'email', email }),
    requestCode: async (email) => {
      await guestApi.requestText({ method: 'POST', path: '/auth/request-code', body: { email } });
      revokeUnusedTokens();
      setStep({ name: 'code', email });
    },
    verifyCode: async (email, code) => {
      unusedTokensRef.current ??= await guestApi.requestJson(
        { method: 'POST', path: '/auth/verify', body: { email, code } },
        authTokensSchema,
      );
      const tokens = unusedTokensRef.current;
      const conflict = await findConflict(tokens, email);
      if (!isMountedRef.current) {
        revokeUnusedTokens();
      } else if (conflict) {
        setStep({ name: 'conflict', conflict });
      } else {
        await startSession(tokens, email);
      }
    },
    resolveConflict: ({ tokens, email, cloudRecords }, choice) =>
      startSession(tokens, email, choice === 'replace' ? cloudRecords : undefined),
  };
}
