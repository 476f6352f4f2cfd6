import * as z from 'zod';

/** The body of every failed request: a stable `code` for programs, a `message` for people. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string()
});

export type ErrorBody = z.output<typeof errorBodySchema>;

/** The API's own word that a token is no good, as opposed to a proxy's or a portal's 401. */
export const SIGNED_OUT = 'signed_out';
