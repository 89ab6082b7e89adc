import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Description } from '../../components/catalogue/page/Description';
import { FactCard } from '../../components/catalogue/page/FactCard';
import { PageBody } from '../../components/catalogue/page/PageBody';
import { RecordPage, type BodyProps } from '../../components/catalogue/page/RecordPage';
import { RegionContents } from '../../components/catalogue/RegionContents';
import { Button } from '../../components/common';
import { useFacts } from '../../hooks/catalogue/useFacts';
import type { ScreenProps } from '../../navigation/types';

export function RegionScreen({ route }: ScreenProps<'Region'>) {
  return <RecordPage type="region" id={route.params.id} Body={RegionBody} />;
}

function RegionBody({ summary, record }: BodyProps<'region'>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const facts = useFacts(summary);
  return (
    <PageBody>
      <Description record={record} />
      <FactCard
        facts={[facts.region, facts.grapes(record?.grapes), facts.aliases(record?.aliases)]}
      />
      <Button
        icon="map-outline"
        label={t('catalogue.page.placesToVisit')}
        onPress={() => navigate('NearMe', { regionId: summary.id })}
      />
      <RegionContents regionId={summary.id} />
    </PageBody>
  );
}
