import { PASSWORD_MIN_LENGTH, signInSchema } from '@logbook/core/accounts';
import * as z from 'zod';
import { t } from '@/i18n';
import { emailInput } from '@/features/sharing/sharing.rules';

const LOCAL_HOST =
  /^(localhost|\[::1]|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

const addressOf = (text: string) => {
  const url = new URL(text);
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
};

/** An address as people type or paste it. Plain HTTP is for one's own network only. */
export const serverInput = z
  .string()
  .trim()
  .overwrite(text => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: () => t('account.input.server') }))
  .transform(addressOf)
  .refine(
    address =>
      address.startsWith('https:') ||
      LOCAL_HOST.test(new URL(address).hostname),
    {
      error: () => t('account.input.insecure')
    }
  );

export const signInRules = signInSchema.extend({
  email: emailInput,
  server: serverInput
});

export const signUpRules = signInRules.extend({
  password: signInSchema.shape.password.refine(
    password => password.length >= PASSWORD_MIN_LENGTH,
    {
      error: () => t('account.input.password', { count: PASSWORD_MIN_LENGTH })
    }
  )
});
