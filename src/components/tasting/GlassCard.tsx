import { useTranslation } from 'react-i18next';
import type { Note, Poured } from '../../../domain/tasting/notes';
import { Card, IconButton } from '../common';
import { DrinkLine } from './DrinkLine';

interface Props {
  glass: Poured & Pick<Note, 'flight'>;
  onOpenDrink: (drinkId: string) => void;
}

/** The glass that a flight's note is about. Once its drink is known, it leads to that page. */
export function GlassCard({ glass, onOpenDrink }: Props) {
  const { t } = useTranslation();
  const { drinkId, flight } = glass;
  return (
    <Card>
      <DrinkLine
        drink={glass}
        letter={flight?.slot}
        trailing={
          drinkId ? (
            <IconButton
              icon="chevron-forward"
              color="muted"
              label={t('tasting.note.openDrink')}
              onPress={() => onOpenDrink(drinkId)}
            />
          ) : null
        }
      />
    </Card>
  );
}
