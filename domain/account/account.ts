import isoCodes from 'i18n-iso-countries/codes.json';
import { z } from 'zod';

export const COUNTRY_CODES = isoCodes.map(([alpha2]) => String(alpha2));
export const MAX_NAME_LENGTH = 40;

// Control and direction-override characters let one name pass for another.
const DECEPTIVE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;
const VISIBLE = /[\p{L}\p{N}\p{S}]/u;

export const displayNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, 'account.errors.badName')
  .refine((name) => VISIBLE.test(name) && !DECEPTIVE.test(name), 'account.errors.badName');

export const ageDetailsSchema = z.object({
  birthDate: z.iso.date(),
  country: z.string().refine((code) => COUNTRY_CODES.includes(code)),
});
export type AgeDetails = z.infer<typeof ageDetailsSchema>;

/** `users/{uid}`, which only the server writes. */
export const accountSchema = z.object({
  version: z.literal(1),
  birthDate: z.string(),
  country: z.string(),
  friendCode: z.string(),
  isSubscriber: z.boolean(),
  subPlan: z.enum(['monthly', 'yearly', 'none']),
  premiumUntil: z.number().nullable(),
  trialUsed: z.boolean(),
  aiConsentAt: z.number().nullable(),
  roles: z.array(z.string()),
  suspended: z.boolean(),
  createdAt: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

export function newAccount(
  { birthDate, country }: AgeDetails,
  friendCode: string,
  now: number,
): Account {
  return {
    version: 1,
    birthDate,
    country,
    friendCode,
    isSubscriber: false,
    subPlan: 'none',
    premiumUntil: null,
    trialUsed: false,
    aiConsentAt: null,
    roles: [],
    suspended: false,
    createdAt: now,
  };
}

export const isModerator = (account: Account) => account.roles.includes('moderator');
