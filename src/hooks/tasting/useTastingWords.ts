import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../../domain/catalogue/kinds';
import { categoryOfGrid, standardFields, thawGrid } from '../../../domain/tasting/grids';
import type { Note } from '../../../domain/tasting/notes';

/** Notes store ids. These give their names in the user's language. */
export function useTastingWords() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      aroma: (id: string): string => t(`aromas.${id}`, { defaultValue: id }),
      category: (category: Category) => t(`common.category.${category}`),
      fieldsOf: ({ gridId, customGrid }: Pick<Note, 'gridId' | 'customGrid'>) =>
        thawGrid(customGrid)?.fields ??
        standardFields(categoryOfGrid(gridId) ?? 'wine', (id) => t(`tasting.fields.${id}`)),
    }),
    [t],
  );
}
