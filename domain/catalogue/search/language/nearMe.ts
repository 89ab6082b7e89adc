import phrases from '../../../../content/search/nearMe.json';
import { once } from '../../../remember';
import { foldText } from '../../../text';
import { isUnspaced } from './words';

const pattern = once(() => {
  const all = foldText(Object.values(phrases).join(', ')).split(', ');
  const spaced = all.filter((phrase) => !isUnspaced(phrase)).join('|');
  const unspaced = all.filter(isUnspaced).join('|');
  // In the middle they lead to another place: "in der Nähe von Bamberg".
  return new RegExp(`^((${spaced})( |$))+|( (${spaced}))+$|^(${unspaced})`, 'g');
});

/** The rest of a query that asks for what is around the user, as "wineries near me" does. */
export function withoutNearMe(query: string): string | undefined {
  const folded = foldText(query).trim();
  const rest = folded.replace(pattern(), '');
  return rest === folded ? undefined : rest;
}
