import { z } from 'zod';
import { defineCall } from '../calls/defineCall';
import { codeSchema } from '../codes';
import { LANGUAGES } from '../languages';
import { FLIGHT_LIMITS, SLOT_LABELS, flightPlanSchema } from './flights';
import { FIELD_TYPES, GRID_LIMITS, customGridSchema, madeIdSchema } from './grids';
import { NOTE_LIMITS, noteSchema, type Answer, type Note, type Poured } from './notes';
import type { Version } from './sync/types';

export interface FlightInvitation {
  flightId: string;
  name: string;
  hostName: string;
  blind: boolean;
  drinks: number;
  joined: boolean;
}

export interface Suggestion {
  fieldId: string;
  value: Answer;
}

const ofFlight = z.object({ flightId: madeIdSchema });
const byCode = z.object({ code: codeSchema('flight') });

export const tastingCalls = {
  serverTime: defineCall<number>()({ input: z.object({}), perHour: 1200 }),
  createFlight: defineCall()({ input: flightPlanSchema.extend(ofFlight.shape), perHour: 30 }),
  previewFlight: defineCall<FlightInvitation>()({ input: byCode, perHour: 60 }),
  joinFlight: defineCall<{ flightId: string }>()({ input: byCode, perHour: 60 }),
  leaveFlight: defineCall()({ input: ofFlight, perHour: 120 }),
  listFlightBottles: defineCall<Poured[]>()({ input: ofFlight, perHour: 60 }),
  revealFlight: defineCall()({
    // For each letter in turn, the bottle's place in the host's list.
    input: ofFlight.extend({ order: z.array(z.int()).max(FLIGHT_LIMITS.drinks) }),
    perHour: 60,
  }),
  closeFlight: defineCall()({ input: ofFlight, perHour: 60 }),
  saveFlightNote: defineCall<Version<Note>[]>()({
    input: ofFlight.extend({
      slot: z.enum(SLOT_LABELS),
      updatedAt: z.int().nonnegative(),
      body: noteSchema.nullable(),
    }),
    perHour: 600,
  }),
  saveGrid: defineCall()({ input: customGridSchema, perHour: 120, needs: 'premium' }),
  deleteGrid: defineCall()({ input: z.object({ id: madeIdSchema }), perHour: 120 }),
  suggestFromSpeech: defineCall<Suggestion[]>()({
    input: z.object({
      transcript: z.string().trim().min(1).max(NOTE_LIMITS.text),
      language: z.enum(LANGUAGES),
      fields: z
        .array(
          z.object({
            id: z.string().max(40),
            label: z.string().max(100),
            type: z.enum(FIELD_TYPES),
          }),
        )
        .max(GRID_LIMITS.fields),
    }),
    perHour: 120,
    needs: 'premium',
  }),
};

export const tastingReasons = [
  'tasting.errors.flightNotFound',
  'tasting.errors.flightClosed',
  'tasting.errors.flightFull',
  'tasting.errors.tooManyGrids',
] as const;
