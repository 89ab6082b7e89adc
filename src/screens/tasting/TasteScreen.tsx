import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Flight } from '../../../domain/tasting/flights';
import { noteSearch, type NoteEntry } from '../../../domain/tasting/noteList';
import {
  EmptyState,
  ListRow,
  Loaded,
  LoadingState,
  Screen,
  SearchField,
  UnderlineTabs,
} from '../../components/common';
import { FlightRow } from '../../components/tasting/FlightRow';
import { NoteRow } from '../../components/tasting/NoteRow';
import { TasteStarts } from '../../components/tasting/TasteStarts';
import { useDrafts } from '../../hooks/tasting/useDrafts';
import { useFlights } from '../../hooks/tasting/useFlights';
import { useNotes } from '../../hooks/tasting/useNotes';
import { useTastingWords } from '../../hooks/tasting/useTastingWords';
import { space } from '../../theme';

type Item = NoteEntry | Flight;

export function TasteScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const notes = useNotes();
  const flights = useFlights();
  const words = useTastingWords();
  const [tab, setTab] = useState<'notes' | 'flights'>('notes');
  const [query, setQuery] = useState('');
  const wanted = useDeferredValue(query);
  const search = useMemo(() => noteSearch(notes ?? [], words), [notes, words]);
  const found = useMemo(() => search(wanted), [search, wanted]);
  const hasNotes = Boolean(notes?.length);

  const openNote = useCallback((noteId: string) => navigate('NoteEditor', { noteId }), [navigate]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'body' in item ? (
        <NoteRow note={item} onOpen={openNote} />
      ) : (
        <FlightRow flight={item} onPress={() => navigate('Flight', { flightId: item.id })} />
      ),
    [navigate, openNote],
  );

  const header = (
    <>
      {/* A search needs the room above the keyboard. */}
      {(query === '' || tab === 'flights') && <TasteStarts />}
      <UnderlineTabs
        tabs={[
          { key: 'notes', label: t('tasting.home.notes'), count: notes?.length || undefined },
          {
            key: 'flights',
            label: t('tasting.home.flights'),
            count: flights.value?.length || undefined,
          },
        ]}
        selected={tab}
        onSelect={setTab}
      />
      {tab === 'notes' && (hasNotes || query !== '') && (
        <SearchField
          label={t('tasting.home.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {tab === 'notes' && query === '' && <DraftRows onOpen={openNote} />}
    </>
  );

  const noFlights = (
    <Loaded from={flights}>
      {() => (
        <EmptyState
          icon="people-outline"
          title={t('tasting.home.noFlights')}
          hint={t('tasting.home.noFlightsHint')}
        />
      )}
    </Loaded>
  );
  const noNotes = hasNotes ? (
    <EmptyState
      icon="search"
      title={t('common.noMatches')}
      hint={t('tasting.home.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="create-outline"
      title={t('tasting.home.noNotes')}
      hint={t('tasting.home.noNotesHint')}
    />
  );

  return (
    <Screen root layout="fixed" title={t('common.tabs.taste')}>
      <FlashList<Item>
        testID="taste-list"
        data={tab === 'notes' ? found : (flights.value ?? [])}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ('body' in item ? 'note' : 'flight')}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={tab === 'flights' ? noFlights : notes ? noNotes : <LoadingState />}
      />
    </Screen>
  );
}

/** Its own component, so that typing in the editor does not redraw the list behind it. */
function DraftRows({ onOpen }: { onOpen: (noteId: string) => void }) {
  const { t } = useTranslation();
  return Object.entries(useDrafts().drafts).map(([noteId, { form }]) => (
    <ListRow
      key={noteId}
      icon="create-outline"
      title={form.picked?.drinkName ?? (form.drinkName.trim() || t('tasting.note.untitled'))}
      value={t('tasting.note.draft')}
      onPress={() => onOpen(noteId)}
    />
  ));
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.xl, marginTop: space.lg, marginBottom: space.xs },
});
