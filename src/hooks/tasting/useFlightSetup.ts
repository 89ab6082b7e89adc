import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { FLIGHT_LIMITS, flightPlanSchema, type FlightPlan } from '../../../domain/tasting/flights';
import { call } from '../../api/call';
import { useAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useRequestIds } from '../common/useRequestIds';

export function useFlightSetup(onCreated: (flightId: string) => void) {
  const { control, handleSubmit, formState } = useForm<FlightPlan>({
    resolver: zodResolver(flightPlanSchema),
    defaultValues: { name: '', blind: false, drinks: [] },
  });
  const { fields: drinks, append, remove } = useFieldArray({ control, name: 'drinks' });
  const [typed, setTyped] = useState('');
  const release = useDiscardGuard(formState.isDirty || typed !== '');
  const full = drinks.length >= FLIGHT_LIMITS.drinks;
  const { idOf } = useRequestIds();

  const create = useAction(
    async (plan: FlightPlan) => {
      const flightId = idOf(plan);
      await call('createFlight', { ...plan, flightId });
      release();
      onCreated(flightId);
    },
    { inline: true, needsConnection: true },
  );

  function addTyped() {
    if (typed.trim() && !full) append({ drinkName: typed.trim() });
    setTyped('');
  }

  return {
    control,
    drinks,
    full,
    needsDrink: formState.isSubmitted && drinks.length === 0,
    typed,
    setTyped,
    addTyped,
    add: append,
    remove,
    busy: create.busy,
    error: create.error,
    submit() {
      addTyped();
      return handleSubmit((plan) => create.run(plan))();
    },
  };
}
