import { useState } from 'react';
import { COUNTRY_CODES } from '../../../domain/account/account';
import { readTypedDate, typedDateOf, type TypedDate } from '../../../domain/account/birthDate';
import { checkAge } from '../../../domain/account/drinkingAge';
import { utcDate } from '../../../domain/time';
import { deviceLocale } from '../../platform/locale';
import { useSignUpProgress } from './useSignUpProgress';

function phoneCountry() {
  const { country } = deviceLocale();
  return COUNTRY_CODES.find((code) => code === country);
}

export function useAgeGate(onPass: () => void) {
  const { age, refusedToday, pass, refuse } = useSignUpProgress();
  const [typed, setTyped] = useState(() => typedDateOf(age?.birthDate));
  const [country, setCountry] = useState(() => age?.country ?? phoneCountry());
  const [problem, setProblem] = useState<'impossibleDate' | 'notAvailable'>();
  const birthDate = readTypedDate(typed);

  async function submit() {
    if (!country) return;
    if (!birthDate) return setProblem('impossibleDate');
    // The server's calendar, so that it does not refuse on a birthday what the phone let through.
    const verdict = checkAge({ birthDate, country }, utcDate(Date.now()));
    if (verdict === 'underAge') return refuse();
    if (verdict !== 'allowed') return setProblem(verdict);
    await pass({ birthDate, country });
    onPass();
  }

  return {
    typed,
    birthDate,
    country,
    problem,
    refusedToday,
    complete: country !== undefined && Object.values(typed).every(Boolean),
    type(date: TypedDate) {
      setTyped(date);
      setProblem(undefined);
    },
    chooseCountry(code: string) {
      setCountry(code);
      setProblem(undefined);
    },
    submit,
  };
}
