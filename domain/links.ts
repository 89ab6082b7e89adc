import { z } from 'zod';
import { RECORD_TYPES } from './catalogue/kinds';
import { recordIdSchema } from './catalogue/records';
import { isCodeKind, readCode, type CodeKind } from './codes';

export const APP_SCHEME = 'winebeerguide';

export const LINK_KINDS = [
  'friend',
  'room',
  'flight',
  'challenge',
  'quiz',
  ...RECORD_TYPES,
] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** What a link opens. For a friend, room or flight, `id` is its code. */
export interface LinkTarget {
  kind: LinkKind;
  id: string;
}

/** A target that can also be reached by typing its code. */
export interface CodeTarget extends LinkTarget {
  kind: CodeKind;
}

export const isSameTarget = (a: LinkTarget, b: LinkTarget) => a.kind === b.kind && a.id === b.id;

export const MAX_MESSAGE_LENGTH = 4000;
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const APP_ROOT = `${APP_SCHEME}://`;
const PATH = /^\/?([a-z]+)\/([\w-]+)[^\w?#&%-]*(?:[?#&%].*)?$/i;
const WEB_SCHEME = /^https?:\/\//i;
// From the host, as some apps drop the scheme, to the id, without the full stop or word after it.
const LINK_IN_MESSAGE = new RegExp(
  `(?:${APP_ROOT}|\\w[\\w.-]{0,252}(?::\\d+)?/)[a-z]+/[\\w-]+`,
  'gi',
);

function readId(kind: LinkKind, text: string): string | undefined {
  if (isCodeKind(kind)) return readCode(kind, text);
  const schema = kind === 'challenge' || kind === 'quiz' ? documentIdSchema : recordIdSchema;
  return schema.safeParse(text).data;
}

export const linkTargetSchema = z
  .object({ kind: z.enum(LINK_KINDS), id: z.string() })
  .refine(({ kind, id }) => readId(kind, id) === id);

/** `origin` is the link host with its scheme, such as `https://links.example.com`. */
export const linkFor = ({ kind, id }: LinkTarget, origin: string) => `${origin}/${kind}/${id}`;

/** Opens the app directly, but does nothing on a phone without it. */
export const appLinkFor = ({ kind, id }: LinkTarget) => `${APP_ROOT}${kind}/${id}`;

/** Reads `/kind/id`, ignoring the slash, punctuation or query that a messenger has added. */
export function parseLinkPath(path: string): LinkTarget | undefined {
  const match = path.length <= MAX_MESSAGE_LENGTH ? PATH.exec(path.replace(/%20/g, '')) : null;
  const kind = LINK_KINDS.find((known) => known === match?.[1]?.toLowerCase());
  const id = kind && readId(kind, match?.[2] ?? '');
  return kind && id ? { kind, id } : undefined;
}

/** Reads text that is one of our links and nothing else. Any other host is foreign. */
export function parseLink(text: string, origin: string): LinkTarget | undefined {
  const link = text.trim().replace(WEB_SCHEME, '');
  const root = [APP_ROOT, `${origin.toLowerCase().replace(WEB_SCHEME, '')}/`].find(
    (start) => link.slice(0, start.length).toLowerCase() === start,
  );
  return root ? parseLinkPath(link.slice(root.length)) : undefined;
}

/**
 * Reads a code field: a typed code of this kind, or a pasted message holding one of our links.
 * A link of the field's own kind wins over others in the message.
 */
export function readCodeOrLink(
  kind: CodeKind,
  text: string,
  origin: string,
): LinkTarget | undefined {
  const code = readCode(kind, text);
  if (code) return { kind, id: code };
  const links = text.slice(0, MAX_MESSAGE_LENGTH).normalize('NFKC').match(LINK_IN_MESSAGE) ?? [
    text,
  ];
  const targets = links.flatMap((link) => parseLink(link, origin) ?? []);
  return targets.find((target) => target.kind === kind) ?? targets[0];
}

export const withoutTarget = <Target extends LinkTarget>(targets: Target[], target: LinkTarget) =>
  targets.filter((each) => !isSameTarget(each, target));
