import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogueTables } from '../../../domain/catalogue/tables';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { Button, LoadingState, Screen, Sheet } from '../../components/common';
import { FilterBar } from '../../components/near_me/FilterBar';
import { NearbyResults } from '../../components/near_me/NearbyResults';
import { OriginButton } from '../../components/near_me/OriginButton';
import { PositionPrompt } from '../../components/near_me/PositionPrompt';
import { RegionPicker } from '../../components/near_me/RegionPicker';
import { ViewToggle } from '../../components/near_me/ViewToggle';
import { useChoices } from '../../hooks/near_me/useChoices';
import { useMinute } from '../../hooks/near_me/useMinute';
import { useOrigin } from '../../hooks/near_me/useOrigin';
import type { ScreenProps } from '../../navigation/types';

export function NearMeScreen({ navigation, route }: ScreenProps<'NearMe'>) {
  const { t } = useTranslation();
  const now = useMinute();
  const { choices, choose, filter, today, loaded } = useChoices(now);
  const { origin, position, ...go } = useOrigin(route.params?.regionId);
  const [picking, setPicking] = useState(false);
  const locating = !origin && position.state === 'locating';

  function pickRegion(regionId: string) {
    setPicking(false);
    go.pickRegion(regionId);
    choose({ regionId });
  }

  function findMe() {
    setPicking(false);
    go.findMe();
  }

  function body(tables: CatalogueTables) {
    if (origin && loaded) {
      return (
        <>
          <FilterBar
            choices={choices}
            today={today}
            onRadius={(km) => choose({ km })}
            onFilter={filter}
          />
          <NearbyResults
            {...{ tables, origin, choices, now }}
            onChoose={choose}
            onSearchAround={go.searchAround}
            onRecentre={go.recentre}
            onOpen={(id) => navigation.push('Venue', { id })}
            onSuggest={() => navigation.navigate('Suggest', { type: 'venue' })}
          />
        </>
      );
    }
    if (origin || position.state === 'locating' || position.state === 'found') {
      return <LoadingState label={locating ? t('nearMe.position.locating') : undefined} />;
    }
    return (
      <RegionPicker tables={tables} lastId={choices.regionId} onPick={pickRegion}>
        <PositionPrompt state={position.state} onAsk={findMe} onOpenSettings={go.openSettings} />
      </RegionPicker>
    );
  }

  return (
    <Screen
      layout="fixed"
      title={t('nearMe.title')}
      middle={origin && <OriginButton origin={origin} onPress={() => setPicking(true)} />}
      action={origin && <ViewToggle value={choices.view} onChange={(view) => choose({ view })} />}
      footer={
        locating && (
          <Button
            variant="neutral"
            label={t('nearMe.region.choose')}
            onPress={() => setPicking(true)}
          />
        )
      }
    >
      <CatalogueGate>{body}</CatalogueGate>
      <Sheet
        layout="fixed"
        visible={picking}
        title={t('nearMe.region.choose')}
        onClose={() => setPicking(false)}
      >
        <CatalogueGate>
          {(tables) => (
            <RegionPicker
              tables={tables}
              lastId={choices.regionId}
              onPick={pickRegion}
              onFindMe={findMe}
            />
          )}
        </CatalogueGate>
      </Sheet>
    </Screen>
  );
}
