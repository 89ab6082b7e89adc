import { lightFormat } from 'date-fns/lightFormat';
import { useMemo } from 'react';
import type { AgeDetails } from '../../../domain/account/account';
import { storedSignUp, type SignUpProgress } from '../../storage/account';
import { deviceStore } from '../../storage/stores';
import { useStored } from '../common/useStored';

const NOT_STARTED: SignUpProgress = {};
const today = () => lightFormat(Date.now(), 'yyyy-MM-dd');

/** What the age gate was told, kept on the phone until an account exists. */
export function useSignUpProgress() {
  const [{ age, refusedOn }, change, loaded] = useStored(deviceStore, storedSignUp, NOT_STARTED);
  const actions = useMemo(
    () => ({
      pass: (details: AgeDetails) => change(() => ({ age: details })),
      refuse: () => change(() => ({ refusedOn: today() })),
      forgetAge: () => change((progress) => ({ refusedOn: progress.refusedOn })),
    }),
    [change],
  );
  return { loaded, age, refusedToday: refusedOn === today(), ...actions };
}
