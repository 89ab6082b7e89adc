import { z } from 'zod';

const optional = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => value || undefined, schema.optional());
const storeUrl = optional(z.url({ protocol: /^https$/ }));
const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

/** From `functions/.env`, which `functions/.env.example` describes. */
export const linkSettingsSchema = z.object({
  APPLE_APP_ID: optional(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/)),
  ANDROID_PACKAGE: optional(z.string().regex(/^[\w.]+$/)),
  ANDROID_CERT_FINGERPRINTS: optional(
    z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(fingerprint)),
  ),
  APP_STORE_URL: storeUrl,
  PLAY_STORE_URL: storeUrl,
});
export type LinkSettings = z.infer<typeof linkSettingsSchema>;
