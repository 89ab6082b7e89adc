import { tidy } from './text';

const TRACKING_PARAMETER = /^(utm_|fbclid$|gclid$|y_source$)/;

/** The first address in `text` as an http or https URL, if it is one. */
export function cleanWebsite(text: string): string | undefined {
  const [first = ''] = text.trim().split(/[;,]\s*(?=https?:|www\.)|[;,]?\s+/);
  const address = /^[a-z][a-z0-9+-]*:/i.test(first) ? first : `https://${first}`;
  const url = URL.parse(address);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return undefined;
  if (!/^([a-z0-9_-]+\.)+[a-z][a-z0-9-]+$/.test(url.hostname)) return undefined;
  for (const name of url.search ? [...url.searchParams.keys()] : []) {
    if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  const href = url.href === `${url.origin}/` ? url.origin : url.href;
  return href.length <= 500 ? href : undefined;
}

const SHARED_SITE =
  /(^|\.)(facebook|fb|instagram|twitter|google|goo|linktr|untappd|yelp|tripadvisor|wikipedia|archive|canmore|whisky-distilleries)\.[a-z.]+$/;

/** The host of a producer's own site, without `www`. */
export function ownHost(website: string | undefined): string | undefined {
  const host = website && /^(?:https?:\/\/)?(?:www\d?\.)?([^/:?#]+)/.exec(website)?.[1];
  return host && !SHARED_SITE.test(host) ? host : undefined;
}

/** The first number in `text`, if it can be dialled. */
export function cleanPhone(text: string): string | undefined {
  const [first] = text
    .normalize('NFKC')
    .replace(/^tel[.:]*/i, '')
    .replace(/[\p{Pd}−ー]/gu, '-')
    .split(/[;,]|\/\s*(?=\+)|\s(?:or|ext|x)/i);
  const phone = tidy(first) ?? '';
  const digits = phone.replace(/\D/g, '').length;
  return /^[\d\s()+./-]{1,40}$/.test(phone) && digits >= 6 && digits <= 16 ? phone : undefined;
}
