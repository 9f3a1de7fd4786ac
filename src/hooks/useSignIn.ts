import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../lib/haptics';
import { sendSignInCode, signIn } from '../store/backup/accountThunks';
import { useGetBackupSummaryQuery } from '../store/endpoints/backup';
import { useAppDispatch } from '../store/hooks';
import type { SignInFailure } from '../types/backup';
import type { Timestamp } from '../types/records';
import { useConfirm } from './useConfirm';
import { useShowError } from './useShowError';

export type SentCode = { email: string; sentAt: Timestamp };

export type SignInFlow = {
  /** Null while the student is on the email step. */
  sentCode: SentCode | null;
  /** The last address that the student submitted, kept so that a typing mistake is easy to fix. */
  lastEmail: string | null;
  failure: SignInFailure | null;
  isBusy: boolean;
  sendCode: (email: string) => Promise<void>;
  submitCode: (email: string, code: string) => Promise<void>;
  clearFailure: () => void;
  returnToEmail: () => void;
};

export function useSignIn(restoresAfterSignIn: boolean, onSignedIn: () => void): SignInFlow {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useShowError();
  const remoteFileCount = useGetBackupSummaryQuery().data?.remoteFileCount ?? 0;
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [lastEmail, setLastEmail] = useState<string | null>(null);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runStep(step: () => Promise<SignInFailure | null>): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    try {
      const stepFailure = await step();
      setFailure(stepFailure);
      if (stepFailure) {
        playHaptic('error');
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsBusy(false);
    }
  }

  function confirmAccountChange(email: string, previousEmail: string): Promise<boolean> {
    const paragraphs = [t('backup.signIn.changeMessage', { email, previousEmail })];
    if (remoteFileCount > 0) {
      paragraphs.push(t('backup.options.remoteWarning', { count: remoteFileCount }));
    }
    return confirm({
      title: t('backup.signIn.changeTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('backup.signIn.changeConfirm'),
    });
  }

  return {
    sentCode,
    lastEmail,
    failure,
    isBusy,
    sendCode: (email) =>
      runStep(async () => {
        setLastEmail(email);
        const sendFailure = await dispatch(sendSignInCode(email));
        if (!sendFailure) {
          setSentCode({ email, sentAt: Date.now() });
        }
        return sendFailure;
      }),
    submitCode: (email, code) =>
      runStep(async () => {
        const result = await dispatch(
          signIn({
            email,
            code,
            restoresAfterSignIn,
            confirmAccountChange: (previousEmail) => confirmAccountChange(email, previousEmail),
          }),
        );
        if (result === 'signedIn') {
          playHaptic('success');
          onSignedIn();
        } else if (result === 'cancelled') {
          setSentCode(null);
        }
        return typeof result === 'string' ? null : result;
      }),
    clearFailure: () => setFailure(null),
    returnToEmail: () => {
      setSentCode(null);
      setFailure(null);
    },
  };
}
