import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotes } from '../../hooks/tasting/useNotes';
import { Button, Section } from '../common';
import { NoteRow } from './NoteRow';

const SHOWN_AT_FIRST = 5;

export function DrinkNotes({ drinkId }: { drinkId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [showAll, setShowAll] = useState(false);
  const notes = useNotes()?.filter(({ body }) => body.drinkId === drinkId) ?? [];
  const shown = showAll ? notes : notes.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('tasting.home.notes')}>
      {shown.length > 0 && (
        <View>
          {shown.map((note) => (
            <NoteRow
              key={note.id}
              inset
              note={note}
              onOpen={(noteId) => navigate('NoteEditor', { noteId })}
            />
          ))}
        </View>
      )}
      {shown.length < notes.length && (
        <Button variant="text" label={t('tasting.note.showAll')} onPress={() => setShowAll(true)} />
      )}
      <Button
        icon="create-outline"
        label={t('tasting.note.write')}
        onPress={() => navigate('NoteEditor', { drinkId })}
      />
    </Section>
  );
}
