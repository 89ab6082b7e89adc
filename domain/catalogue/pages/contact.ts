import { foldText } from '../../text';

const WEB_ADDRESS = /^https?:\/\/(?:[^\s/?#\\]*@)?(?:www\.)?([^\s/?#\\@]+)(?:[/?#]\S*)?$/i;
const FIRST_NUMBER = /\+?\d[\d\s().\-‐–/]*/;
const SHORTEST_NUMBER = 5;
/** A comma, or the Japanese for city, ward, town or village. */
const NAMES_A_TOWN = /[,市区町村]/;

/** Only http and https open. `host` is where the address really leads, whatever precedes an `@`. */
export function websiteLink(address: string | undefined) {
  const host = WEB_ADDRESS.exec(address ?? '')?.[1];
  return address && host ? { url: address, host: host.toLowerCase() } : undefined;
}

/** Digits alone, so that no text can make the phone dial a service code. */
export function phoneLink(phone: string): string | undefined {
  const written = FIRST_NUMBER.exec(phone.normalize('NFKC'))?.[0] ?? '';
  // In "+49 (0) 6531 …" the zero is for callers at home, who leave the country code out.
  const dialled = written.replace(/^(\+\d+\)?\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return dialled.length >= SHORTEST_NUMBER ? `tel:${dialled}` : undefined;
}

/** A street alone would not be found by the map that it is pasted into. */
export function fullAddress({ address, town }: { address?: string; town?: string }) {
  const lacksTown = address && town && !foldText(address).includes(foldText(town));
  return lacksTown && !NAMES_A_TOWN.test(address) ? `${address}, ${town}` : address;
}
