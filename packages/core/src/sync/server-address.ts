import { z } from 'zod';

// Every platform has URL, but the language's own types don't.
declare const URL: new (text: string) => Record<'origin' | 'pathname', string>;

const SECURE_OR_LOOPBACK = /^(https:|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$)/;
const NOT_AN_ADDRESS = 'Enter the server’s address, such as https://cube.example.org.';

/** An address that a password may be sent to, with no trailing slash. A bare host name means HTTPS. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: NOT_AN_ADDRESS }))
  .transform((text) => new URL(text))
  .refine(({ origin }) => SECURE_OR_LOOPBACK.test(origin), {
    error: 'A password is sent only over HTTPS, or to this device. Use an https:// address.',
  })
  .transform(({ origin, pathname }) => origin + pathname.replace(/\/+$/, ''));

/** For a build whose platform refuses plain HTTP even to the device itself. */
export const httpsAddressSchema = serverAddressSchema.refine((url) => url.startsWith('https:'), {
  error: 'This app connects only over HTTPS. Use an https:// address.',
});
