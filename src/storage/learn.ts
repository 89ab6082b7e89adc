import { z } from 'zod';
import { choiceSchema } from '../../domain/learn/calls';
import { storedValue } from './storedValue';

/** Answers that the server has not marked yet: at most one for each attempt. */
export const storedUnmarkedChoices = storedValue('unmarkedChoices', 1, z.array(choiceSchema));
