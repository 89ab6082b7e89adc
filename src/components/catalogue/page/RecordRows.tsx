import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '../../../../domain/catalogue/tables';
import { space } from '../../../theme';
import { Button } from '../../common';
import { RecordRow } from '../RecordRow';

const SHOWN_AT_FIRST = 12;
const SHOWN_PER_TAP = 40;

/** A list inside a scrolling page. It grows on request, since none of its rows is recycled. */
export function RecordRows({ records }: { records: Summary[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <View style={styles.list}>
      {records.slice(0, shown).map((summary) => (
        <RecordRow key={summary.id} inset summary={summary} />
      ))}
      {shown < records.length && (
        <Button
          variant="text"
          label={t('catalogue.page.showMore')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginTop: -space.md } });
