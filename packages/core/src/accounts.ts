import * as z from 'zod';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 256;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

// Keyboards differ in how they compose accented letters.
const passwordField = z.string().normalize('NFKC').max(PASSWORD_MAX_LENGTH);

export const signUpSchema = z.object({
  email: emailField,
  password: passwordField.min(PASSWORD_MIN_LENGTH)
});

export const confirmationSchema = z.object({ password: passwordField.min(1) });
export const signInSchema = confirmationSchema.extend({ email: emailField });

export const userSchema = z.object({ id: z.guid(), email: z.string() });
export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export type Credentials = z.output<typeof signInSchema>;
export type User = z.output<typeof userSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
