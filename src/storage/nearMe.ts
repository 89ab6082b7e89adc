import { choicesSchema } from '../../domain/near_me/choices';
import { storedValue } from './storedValue';

export const storedChoices = storedValue('nearMe', 1, choicesSchema);
