import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, Loaded, Notice, Screen, UnderlineTabs } from '../../components/common';
import { ClaimCase } from '../../components/curation/moderation/ClaimCase';
import { ReportCase } from '../../components/curation/moderation/ReportCase';
import { RulingSheet } from '../../components/curation/moderation/RulingSheet';
import { SuggestionCase } from '../../components/curation/moderation/SuggestionCase';
import type { CaseProps } from '../../components/curation/moderation/Verdicts';
import type { Remote } from '../../hooks/common/remote';
import { useQueues, useRuling, type Ruling } from '../../hooks/curation/useModeration';
import { space } from '../../theme';

const QUEUES = ['additions', 'flags', 'claims', 'reports'] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const queues = useQueues();
  const ruling = useRuling();
  const [shown, setShown] = useState<(typeof QUEUES)[number]>('additions');
  return (
    <Screen layout="fixed" title={t('profile.contribute.moderation')}>
      <UnderlineTabs
        tabs={QUEUES.map((key) => ({
          key,
          label: t(`curation.moderation.${key}`),
          count: queues[key].value?.length || undefined,
        }))}
        selected={shown}
        onSelect={setShown}
      />
      {shown === 'additions' && (
        <Queue from={queues.additions} Card={SuggestionCase} onRule={ruling.begin} />
      )}
      {shown === 'flags' && (
        <Queue from={queues.flags} Card={SuggestionCase} onRule={ruling.begin} />
      )}
      {shown === 'claims' && <Queue from={queues.claims} Card={ClaimCase} onRule={ruling.begin} />}
      {shown === 'reports' && (
        <Queue from={queues.reports} Card={ReportCase} onRule={ruling.begin} />
      )}
      <RulingSheet {...ruling} />
    </Screen>
  );
}

interface QueueProps<Case> {
  from: Remote<Case[]>;
  Card: ComponentType<CaseProps<Case>>;
  onRule: (ruling: Ruling) => void;
}

function Queue<Case extends { id: string; targetId?: string; targetUserId?: string }>({
  from,
  Card,
  onRule,
}: QueueProps<Case>) {
  const { t } = useTranslation();
  const cases = from.value ?? [];
  const targetOf = ({ id, targetId, targetUserId }: Case) => targetId ?? targetUserId ?? id;
  // Deciding one case about a target changes what its others show, so they start afresh.
  const keyOf = (filed: Case) =>
    `${filed.id} ${cases.filter((other) => targetOf(other) === targetOf(filed)).length}`;

  return (
    <Loaded from={from}>
      {() => (
        <FlatList
          data={cases}
          keyExtractor={keyOf}
          initialNumToRender={3}
          windowSize={5}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <Card filed={item} onRule={onRule} />}
          ListHeaderComponent={
            from.status === 'ready' && from.stale ? (
              <Notice kind="offline" message={t('common.errors.offline')} />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="checkmark-done"
              title={t('curation.moderation.emptyTitle')}
              hint={t('curation.moderation.emptyHint')}
            />
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: space.md, padding: space.lg } });
