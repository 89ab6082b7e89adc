import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flight } from '../../../domain/tasting/flights';
import { useReveal } from '../../hooks/tasting/useReveal';
import { Icon } from '../../platform/Icon';
import { colors } from '../../theme';
import { Button, Card, Loaded, Notice, OptionRow, Sheet, Text, Touchable } from '../common';
import { DrinkLine } from './DrinkLine';

export function RevealSheet({ flight, onClose }: { flight: Flight; onClose: () => void }) {
  const { t } = useTranslation();
  const { bottles, order, place, reveal } = useReveal(flight);
  const [changing, setChanging] = useState<number>();
  const footer = bottles.value && (
    <>
      <Notice kind="error" message={reveal.error} />
      <Button label={t('tasting.flight.revealToAll')} busy={reveal.busy} onPress={reveal.run} />
    </>
  );
  return (
    <Sheet visible title={t('tasting.flight.reveal')} onClose={onClose} footer={footer}>
      <Text variant="secondary">{t('tasting.flight.revealHint')}</Text>
      <Loaded from={bottles}>
        {(drinks) =>
          flight.slots.map(({ label }, position) => {
            const drink = drinks[order[position] ?? position];
            if (!drink) return null;
            const open = changing === position;
            return (
              <Card key={label}>
                <Touchable
                  label={`${label}, ${drink.drinkName}`}
                  aria-expanded={open}
                  onPress={() => setChanging(open ? undefined : position)}
                >
                  <DrinkLine
                    drink={drink}
                    letter={label}
                    trailing={<Icon name="swap-vertical" size={20} color={colors.muted} />}
                  />
                </Touchable>
                {open &&
                  drinks.map(({ drinkName, producerName }, bottle) => (
                    <OptionRow
                      key={bottle}
                      inset
                      title={drinkName}
                      subtitle={producerName}
                      checked={bottle === order[position]}
                      onPress={() => {
                        place(position, bottle);
                        setChanging(undefined);
                      }}
                    />
                  ))}
              </Card>
            );
          })
        }
      </Loaded>
    </Sheet>
  );
}
