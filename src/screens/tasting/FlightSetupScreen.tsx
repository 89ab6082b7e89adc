import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FLIGHT_LIMITS, SLOT_LABELS } from '../../../domain/tasting/flights';
import { NOTE_LIMITS } from '../../../domain/tasting/notes';
import {
  Button,
  FormField,
  IconButton,
  Notice,
  Screen,
  Section,
  TextField,
  ToggleRow,
} from '../../components/common';
import { DrinkLine } from '../../components/tasting/DrinkLine';
import { FindDrinkButton } from '../../components/tasting/FindDrinkButton';
import { useOnline } from '../../context/ConnectivityContext';
import { useFlightSetup } from '../../hooks/tasting/useFlightSetup';
import type { ScreenProps } from '../../navigation/types';

export function FlightSetupScreen({ navigation }: ScreenProps<'FlightSetup'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const setup = useFlightSetup((flightId) => navigation.replace('Flight', { flightId }));
  const blind = useController({ control: setup.control, name: 'blind' }).field;

  const footer = (
    <>
      {online ? (
        <Notice kind="error" message={setup.error} />
      ) : (
        <Notice kind="offline" message={t('common.errors.offline')} />
      )}
      <Button label={t('tasting.home.startFlight')} busy={setup.busy} onPress={setup.submit} />
    </>
  );

  return (
    <Screen closes title={t('tasting.flight.new')} footer={footer}>
      <FormField
        control={setup.control}
        name="name"
        label={t('common.name')}
        maxLength={FLIGHT_LIMITS.name}
      />
      <ToggleRow
        inset
        icon="eye-off-outline"
        title={t('tasting.flight.blind')}
        subtitle={t('tasting.flight.blindHint')}
        value={blind.value}
        onChange={blind.onChange}
      />
      <Section title={t('common.types.drink')}>
        {setup.drinks.map((drink, index) => (
          <DrinkLine
            key={drink.id}
            drink={drink}
            // A blind flight's bottles get their letters only at the table.
            letter={blind.value ? '?' : SLOT_LABELS[index]}
            trailing={
              <IconButton
                icon="close"
                color="muted"
                label={t('tasting.flight.removeOne', { name: drink.drinkName })}
                onPress={() => setup.remove(index)}
              />
            }
          />
        ))}
      </Section>
      {setup.full ? (
        <Notice message={t('tasting.flight.full')} />
      ) : (
        <>
          <TextField
            label={t('common.type.drink')}
            value={setup.typed}
            onChangeText={setup.setTyped}
            onSubmitEditing={setup.addTyped}
            submitBehavior="submit"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={NOTE_LIMITS.name}
            error={setup.needsDrink ? t('tasting.errors.drinkNeeded') : undefined}
            trailing={
              <IconButton
                icon="add-circle"
                color="accent"
                label={t('common.add')}
                onPress={setup.addTyped}
              />
            }
          />
          <FindDrinkButton onPick={(drink) => setup.add(drink)} />
        </>
      )}
    </Screen>
  );
}
