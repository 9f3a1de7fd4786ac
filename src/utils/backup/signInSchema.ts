import * as v from 'valibot';

import { SIGN_IN_CODE_LENGTH } from '../../config/backup';

const MAX_EMAIL_LENGTH = 254;

export const emailInputSchema = v.object({
  email: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.maxLength(MAX_EMAIL_LENGTH), v.rfcEmail()),
});

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the code in typed or pasted text, which can be a whole sentence from the email. */
export function extractSignInCode(text: string): string {
  return (
    WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
