/** Signing in and looking after the account. Each screen shows these operations' failures itself. */
import { useFocusEffect } from '@react-navigation/native';
import type {
  ChangePasswordRequest,
  Credentials,
  ForgotPasswordRequest,
  ResetPasswordRequest,
  VerifyEmailRequest,
} from '@surayomi/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { AppleSignIn } from '../../device/appleSignIn';
import {
  chooseDiagnostics,
  exportAccount,
  refreshAccount,
  type ExportOutcome,
} from '../../services/account/account';
import type { Services } from '../../services/services';
import { useLearner } from '../../store/learner';
import { useServices } from '../../store/services';
import type { Mutation } from '../local';

function useServerCall<Input = void, Result = void>(
  call: (services: Services, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const services = useServices();
  return useMutation({
    mutationFn: (input: Input) => call(services, input),
    meta: { showsOwnError: true },
  });
}

export function useSignIn(): Mutation<Credentials> {
  return useServerCall(async ({ api, sessions }, credentials) =>
    sessions.save(await api.login(credentials)),
  );
}

export function useCreateAccount(): Mutation<Credentials> {
  return useServerCall(async ({ api, sessions }, credentials) =>
    sessions.save(await api.register(credentials)),
  );
}

export function useAppleSignIn(apple: AppleSignIn): Mutation {
  return useServerCall(async ({ api, sessions }) => {
    const proof = await apple.authorise(await api.appleNonce());
    if (proof) {
      await sessions.save(await api.loginWithApple(proof));
    }
  });
}

export function useSendResetCode(): Mutation<ForgotPasswordRequest> {
  return useServerCall(({ api }, request) => api.forgotPassword(request));
}

export function useResetPassword(): Mutation<ResetPasswordRequest> {
  return useServerCall(async ({ api, sessions }, request) =>
    sessions.save(await api.resetPassword(request)),
  );
}

export function useChangePassword(): Mutation<ChangePasswordRequest> {
  return useServerCall(({ api }, request) => api.changePassword(request));
}

export function useSendVerificationCode(): Mutation {
  return useServerCall(({ api }) => api.sendVerificationCode());
}

export function useVerifyEmail(): Mutation<VerifyEmailRequest> {
  return useServerCall(async ({ api, sessions }, request) =>
    sessions.updateUser(await api.verifyEmail(request)),
  );
}

export function useDeleteAccount(): Mutation {
  return useServerCall(({ api }) => api.deleteAccount());
}

export function useExportAccount(): Mutation<void, ExportOutcome> {
  const learner = useLearner();
  return useServerCall(() => exportAccount(learner));
}

export function useChooseDiagnostics(): Mutation<boolean> {
  const learner = useLearner();
  return useMutation({
    mutationFn: (enabled: boolean) => chooseDiagnostics(learner, enabled),
  });
}

/** Picks up what other devices changed, whenever the screen comes to the front. */
export function useFreshAccount(): void {
  const learner = useLearner();
  useFocusEffect(
    useCallback(() => {
      refreshAccount(learner);
    }, [learner]),
  );
}
