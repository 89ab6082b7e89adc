import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { Summary } from '../../../domain/catalogue/tables';
import { useRecentlyViewed } from '../../hooks/catalogue/useRecentlyViewed';
import { useResults } from '../../hooks/catalogue/useSearch';
import { space } from '../../theme';
import { EmptyState, GroupCaption, SearchField, Sheet, type SheetProps } from '../common';
import { CatalogueGate } from './CatalogueGate';
import { HitList } from './search/HitList';

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  type: RecordType;
  /** Called after `onClose`. */
  onPick: (summary: Summary) => unknown;
  footer?: ReactNode;
}

/** A sheet that searches the records of one type. */
export function RecordPicker({ type, onPick, ...sheet }: Props) {
  return (
    <Sheet {...sheet} layout="fixed">
      <Choices
        type={type}
        onPick={(summary) => {
          sheet.onClose();
          onPick(summary);
        }}
      />
    </Sheet>
  );
}

function Choices({ type, onPick }: Pick<Props, 'type' | 'onPick'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { query, results } = useResults(text);
  const viewed = useRecentlyViewed().filter((summary) => summary.type === type);
  // The best-known regions are worth offering unasked; the first drinks of the alphabet are not.
  const searching = query !== '' || type === 'region';
  const recent = { count: () => viewed.length, top: () => viewed };

  return (
    <>
      <SearchField
        autoFocus={type !== 'region'}
        label={t('common.search')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <CatalogueGate>
        {() => (
          <HitList
            hits={searching && results ? results[type] : recent}
            question={query}
            header={searching ? undefined : <GroupCaption title={t('search.recentlyViewed')} />}
            empty={
              <EmptyState
                icon="search"
                title={t(searching ? 'common.noMatches' : `common.types.${type}`)}
                hint={t('search.pickerHint')}
              />
            }
            onPress={onPick}
          />
        )}
      </CatalogueGate>
    </>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: space.xl, marginBottom: space.sm } });
