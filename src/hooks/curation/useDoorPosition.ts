import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLng } from '../../../domain/near_me/geo';
import type { Position } from '../../../domain/near_me/position';
import { findPosition } from '../../platform/position/findPosition';
import { useAction } from '../common/useAction';

/** Takes the phone's position as a venue's, if it is precise enough for a door. */
export function useDoorPosition(onFound: (position: LatLng) => void) {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Position>({ state: 'unasked' });
  const { run, busy } = useAction(() =>
    findPosition(true, (news) => {
      setPosition(news);
      if (news.state === 'found' && !news.fix.approximate) onFound(news.fix);
    }),
  );

  function problem() {
    if (busy || position.state === 'unasked' || position.state === 'locating') return undefined;
    if (position.state !== 'found') return t(`nearMe.position.${position.state}`);
    return position.fix.approximate ? t('curation.form.tooRough') : undefined;
  }
  return { locate: run, busy, problem: problem() };
}
