import { z } from 'zod';
import { LANGUAGES } from '../languages';
import type { Account } from './account';

export const UNITS = ['auto', 'km', 'mi'] as const;
export const ICON_VARIANTS = ['classic', 'seasonal'] as const;

/** `users/{uid}/settings/app`, which its owner writes. */
export const settingsSchema = z.object({
  version: z.literal(1),
  /** `auto` follows the phone. */
  language: z.enum(['auto', ...LANGUAGES]),
  units: z.enum(UNITS),
  aiVoiceOn: z.boolean(),
  aiFeedbackOn: z.boolean(),
  iconVariant: z.enum(ICON_VARIANTS),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  version: 1,
  language: 'auto',
  units: 'auto',
  aiVoiceOn: false,
  aiFeedbackOn: false,
  iconVariant: 'classic',
};

export const AI_TOGGLES = ['aiVoiceOn', 'aiFeedbackOn'] as const;
export type AiToggle = (typeof AI_TOGGLES)[number];

export const isAiOn = (toggle: AiToggle, account: Account, settings: Settings) =>
  account.aiConsentAt !== null && settings[toggle];
