import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '../../../domain/catalogue/kinds';
import type { Grid } from '../../../domain/tasting/grids';
import { usePremium } from '../../hooks/subscription/usePremium';
import { useGrids, useStartGrid } from '../../hooks/tasting/useGrids';
import { Chip, ChipRow, OptionRow, Sheet } from '../common';

interface Props {
  category?: Category;
  custom?: Grid;
  onChoose: (grid: Category | Grid) => unknown;
}

export function GridChoice({ category, custom, onChoose }: Props) {
  const { t } = useTranslation();
  const premium = usePremium();
  const grids = useGrids().value ?? [];
  const startGrid = useStartGrid();
  const [open, setOpen] = useState(false);
  const closeAnd = (next: () => unknown) => () => {
    setOpen(false);
    next();
  };
  return (
    <>
      <ChipRow>
        {CATEGORIES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`common.category.${each}`)}
            selected={each === category}
            onPress={() => onChoose(each)}
          />
        ))}
        <Chip
          role="radio"
          label={custom?.name ?? t('tasting.grids.one')}
          trailingIcon={premium ? 'chevron-down' : 'lock-closed'}
          selected={custom !== undefined}
          onPress={premium ? () => setOpen(true) : startGrid}
        />
      </ChipRow>
      <Sheet
        visible={open}
        layout="flush"
        title={t('tasting.grids.title')}
        onClose={() => setOpen(false)}
      >
        {grids.map((grid) => (
          <OptionRow
            key={grid.id}
            title={grid.name}
            checked={grid.id === custom?.id}
            onPress={closeAnd(() => onChoose(grid))}
          />
        ))}
        <OptionRow icon="add" title={t('tasting.grids.new')} onPress={closeAnd(startGrid)} />
      </Sheet>
    </>
  );
}
