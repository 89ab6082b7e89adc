const DEFAULT_AGE = 18;

// Where a country has several ages, the highest.
const COUNTRIES_BY_AGE: [number, string][] = [
  [19, 'CA KR'],
  [20, 'JP IS TH PY LT SE NO FI'],
  [21, 'US GU AS MP ID KZ LK EG PW WS SB OM NR MH FM AE QA BH MY UZ TM TJ MN ET'],
  [25, 'IN'],
];
const NOT_AVAILABLE = 'AF KW LY MR SA SO YE SD IR BN MV PK BD'.split(' ');
const OLDEST_AGE = 120;

export type AgeVerdict = 'allowed' | 'underAge' | 'notAvailable' | 'impossibleDate';

function drinkingAge(country: string): number {
  return (
    COUNTRIES_BY_AGE.find(([, codes]) => codes.split(' ').includes(country))?.[0] ?? DEFAULT_AGE
  );
}

/** Both dates are `YYYY-MM-DD`. Compared as text, a 29 February birthday counts from 1 March. */
function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function checkAge(
  person: { birthDate: string; country: string },
  today: string,
): AgeVerdict {
  const age = ageOn(person.birthDate, today);
  // Nobody under a year old types a date: this year in place of the birth year is a slip.
  if (age < 1 || age > OLDEST_AGE) return 'impossibleDate';
  if (NOT_AVAILABLE.includes(person.country)) return 'notAvailable';
  return age >= drinkingAge(person.country) ? 'allowed' : 'underAge';
}
