import { z } from 'zod';
import { CATEGORIES } from '../catalogue/kinds';
import { pouredOf, pouredSchema, scoreSchema, type Note, type Poured } from './notes';

export const SLOT_LABELS = [...'ABCDEFGHIJKL'];
export const FLIGHT_LIMITS = {
  name: 60,
  drinks: SLOT_LABELS.length,
  tasters: 40,
  listed: 100,
} as const;

export const flightPlanSchema = z.object({
  name: z.string().trim().min(1).max(FLIGHT_LIMITS.name),
  blind: z.boolean(),
  drinks: z.array(pouredSchema).min(1).max(FLIGHT_LIMITS.drinks),
});
export type FlightPlan = z.infer<typeof flightPlanSchema>;

export const flightSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  code: z.string(),
  hostId: z.string(),
  name: z.string(),
  blind: z.boolean(),
  state: z.enum(['tasting', 'revealed', 'closed']),
  createdAt: z.int(),
  /** Set only when all the drinks share it, so that it tells no glass from another. */
  category: z.enum(CATEGORIES).optional(),
  slots: z.array(z.object({ label: z.string(), drink: pouredSchema.optional() })),
  memberIds: z.array(z.string()),
  /** By uid. `marks` has a key for each slot written: the score, or null if absent or still hidden. */
  tasters: z.record(
    z.string(),
    z.object({ name: z.string(), marks: z.record(z.string(), scoreSchema.nullable()) }),
  ),
});
export type Flight = z.infer<typeof flightSchema>;

export const isHidden = (flight: Flight) => flight.blind && flight.state === 'tasting';

export function sharedCategory(drinks: Poured[]) {
  const category = drinks[0]?.category;
  return drinks.every((drink) => drink.category === category) ? category : undefined;
}

/** One note for each person and glass. No other note's id has an underscore. */
export const flightNoteId = (flightId: string, slot: string) => `${flightId}_${slot}`;

export function glassOf(noteId: string): { flightId: string; slot: string } | undefined {
  const [flightId, slot] = noteId.split('_');
  return flightId && slot ? { flightId, slot } : undefined;
}

/** The parts of a note that its flight decides. */
export function glassFacts(flight: Flight, slot: string): Poured & Pick<Note, 'flight'> {
  const drink = flight.slots.find(({ label }) => label === slot)?.drink;
  return {
    ...pouredOf(drink ?? { drinkName: `${flight.name} · ${slot}`, category: flight.category }),
    flight: { id: flight.id, slot, closed: flight.state === 'closed' },
  };
}

/** Scores stay off a blind flight until Reveal, so that nobody is swayed. */
export const markFor = (flight: Flight, note: Note) =>
  isHidden(flight) ? null : (note.score ?? null);

export interface SlotResult {
  label: string;
  drink?: Poured;
  /** Those who have written, in the order they joined. */
  writers: { uid: string; name: string; score: number | null }[];
  average?: number;
}

export function slotResults(flight: Flight): SlotResult[] {
  return flight.slots.map((slot) => {
    const writers = flight.memberIds.flatMap((uid) => {
      const taster = flight.tasters[uid];
      const score = taster?.marks[slot.label];
      return taster && score !== undefined ? [{ uid, name: taster.name, score }] : [];
    });
    const scores = writers.flatMap(({ score }) => score ?? []);
    const total = scores.reduce((sum, score) => sum + score, 0);
    return { ...slot, writers, average: scores.length ? total / scores.length : undefined };
  });
}

/** Whether `order` puts each of `count` bottles under exactly one letter. */
export const isArrangement = (order: number[], count: number) =>
  order.length === count && order.every((_, bottle) => order.includes(bottle));

/** Puts a bottle under a letter; the bottle that was there takes its old place. */
export const placeBottle = (order: number[], position: number, bottle: number) =>
  order.map((held, at) =>
    at === position ? bottle : held === bottle ? (order[position] ?? held) : held,
  );
