import { z } from 'zod';
import { timestampSchema } from './common.schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE, abort: true }))
  .regex(/@.+\.[^.]{2,}$/, EMAIL_MESSAGE);

/** Removes separators and adds India's country code to a mobile number that has none. */
function normalizePhoneNumber(text: string): string {
  return text
    .replace(/[\s().-]/g, '')
    .replace(/^00/, '+')
    .replace(/^(?:0|91)?([6-9]\d{9})$/, '+91$1');
}

/** A phone number, output in E.164 format. */
export const phoneSchema = z
  .string()
  .overwrite(normalizePhoneNumber)
  .regex(/^\+[1-9]\d{7,14}$/, 'Enter a mobile number like +91 98765 43210.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use a password of at most ${MAX_PASSWORD_LENGTH} characters.`);

export const codeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`);

export const accountSchema = z.object({
  id: z.uuid(),
  /** `null` for a phone account, or after the mailbox's owner claimed the unverified address. */
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
  phone: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  account: accountSchema,
  isNewAccount: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

/** The channels through which this server can send a one-time code. */
export const signInMethodsSchema = z.object({ emailCode: z.boolean(), phoneCode: z.boolean() });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof signInRequestSchema>;

export const emailRecipientSchema = z.object({ email: emailSchema });
const phoneRecipientSchema = z.object({ phone: phoneSchema });

export const codeRecipientSchema = z.union([emailRecipientSchema, phoneRecipientSchema]);
export type CodeRecipient = z.infer<typeof codeRecipientSchema>;

export const codeDeliverySchema = z.object({
  /** True when the first attempt to send failed. The server retries until the code expires. */
  isDelayed: z.boolean(),
});
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const emailCodeSchema = emailRecipientSchema.extend({ code: codeSchema });
export type EmailCode = z.infer<typeof emailCodeSchema>;

export const codeSignInRequestSchema = z.union([
  emailCodeSchema,
  phoneRecipientSchema.extend({ code: codeSchema }),
]);
export type CodeSignInRequest = z.infer<typeof codeSignInRequestSchema>;

export const passwordResetRequestSchema = emailCodeSchema.extend({ password: newPasswordSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;
