import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COUNTRY_CODES } from '../../../domain/account/account';
import { foldText } from '../../../domain/text';
import { useFormat } from '../../hooks/common/useFormat';
import { formatFor } from '../../i18n/format';
import { space } from '../../theme';
import { OptionRow } from './OptionSheet';
import { SearchField } from './SearchField';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { EmptyState } from './States';

interface Props {
  label: string;
  /** ISO 3166-1 alpha-2. */
  value: string | undefined;
  onChange: (code: string) => void;
  error?: string;
}

const OTHER_NAMES: Record<string, string> = {
  GB: 'UK Britain England Scotland Wales Northern Ireland',
  US: 'USA America',
  NL: 'Holland',
  CZ: 'Czech Republic',
  TR: 'Turkey',
  AE: 'UAE',
};

export function CountryField({ label, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={value ? format.country(value) : t('common.choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} layout="fixed" onClose={() => setOpen(false)}>
        <CountryList
          value={value}
          onChange={(code) => {
            setOpen(false);
            onChange(code);
          }}
        />
      </Sheet>
    </>
  );
}

function CountryList({ value, onChange }: Pick<Props, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => {
    const collator = new Intl.Collator(format.locale);
    return COUNTRY_CODES.map((code) => {
      const name = format.country(code);
      return {
        code,
        name,
        words: foldText(
          ` ${name} ${formatFor('en').country(code)} ${code} ${OTHER_NAMES[code] ?? ''}`,
        ),
      };
    }).sort((a, b) => collator.compare(a.name, b.name));
  }, [format]);
  const wanted = foldText(query.trim());
  const matches = countries.filter(({ words }) => words.includes(wanted));
  const atWordStart = matches.filter(({ words }) => words.includes(` ${wanted}`));

  return (
    <>
      <SearchField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={atWordStart.length > 0 ? atWordStart : matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <OptionRow
            title={item.name}
            checked={item.code === value}
            onPress={() => onChange(item.code)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.xl, marginBottom: space.sm },
});
