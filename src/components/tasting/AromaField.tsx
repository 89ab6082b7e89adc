import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toggled } from '../../../domain/collections';
import { AROMA_FAMILIES, type AromaFamily } from '../../../domain/tasting/aromas';
import { foldText } from '../../../domain/text';
import { useTastingWords } from '../../hooks/tasting/useTastingWords';
import { space } from '../../theme';
import { Button, Chip, ChipRow, EmptyState, SearchField, Sheet, Text } from '../common';

interface Choice {
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

interface Props extends Choice {
  label: string;
  /** Shown without opening the full list. */
  offered: string[];
}

export function AromaField({ label, offered, ...choice }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <View style={styles.group}>
      <Text variant="label" color="body">
        {label}
      </Text>
      <ChipRow>
        <AromaChips ids={[...new Set([...offered, ...choice.chosen])]} {...choice} />
        <Chip icon="add" label={t('tasting.note.moreAromas')} onPress={() => setOpen(true)} />
      </ChipRow>
      <Sheet
        visible={open}
        layout="fixed"
        title={label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <AllAromas {...choice} />
      </Sheet>
    </View>
  );
}

function AromaChips({ ids, chosen, onChange }: Choice & { ids: string[] }) {
  const words = useTastingWords();
  return ids.map((id) => {
    const selected = chosen.includes(id);
    return (
      <Chip
        key={id}
        label={words.aroma(id)}
        selected={selected}
        onPress={() => onChange(toggled(chosen, id))}
      />
    );
  });
}

function AllAromas(choice: Choice) {
  const { t } = useTranslation();
  const words = useTastingWords();
  const [query, setQuery] = useState('');
  const wanted = foldText(query.trim());
  const families = (Object.keys(AROMA_FAMILIES) as AromaFamily[])
    .map((family) => ({
      family,
      ids: AROMA_FAMILIES[family].filter((id) => foldText(words.aroma(id)).includes(wanted)),
    }))
    .filter(({ ids }) => ids.length > 0);
  return (
    <>
      <SearchField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.families}>
        {families.map(({ family, ids }) => (
          <View key={family} style={styles.group}>
            <Text role="heading" variant="label" color="muted">
              {t(`tasting.families.${family}`)}
            </Text>
            <ChipRow>
              <AromaChips ids={ids} {...choice} />
            </ChipRow>
          </View>
        ))}
        {families.length === 0 && <EmptyState icon="search" title={t('common.noMatches')} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  search: { marginHorizontal: space.xl },
  families: { padding: space.xl, gap: space.lg },
});
