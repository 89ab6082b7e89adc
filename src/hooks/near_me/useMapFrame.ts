import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { townLabels } from '../../../domain/near_me/townLabels';
import type { Size, Viewport } from '../../../domain/near_me/viewport';
import { useCatalogue } from '../../context/CatalogueContext';

/** What every map needs: the size of the view that is given `onLayout`, and the towns to label. */
export function useMapFrame() {
  const { tables } = useCatalogue();
  const [size, setSize] = useState<Size>();
  return {
    size,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      const { width, height } = nativeEvent.layout;
      // A screen that another covers can be laid out with no size.
      if (width > 0 && height > 0) setSize({ width, height });
    },
    townsIn: useCallback((view: Viewport) => (tables ? townLabels(tables, view) : []), [tables]),
  };
}
