import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Summary } from '../../../domain/catalogue/tables';
import { linkTo } from '../../navigation/linkRoutes';
import { captureView } from '../../platform/capture';
import { shareImage } from '../../platform/share';
import { useAction } from '../common/useAction';
import { useContactActions } from './useContactActions';
import { useRecordLabels } from './useRecordLabels';

export function useShareCard(summary: Summary, card: RefObject<View | null>) {
  const { name } = useRecordLabels()(summary);
  const { copy } = useContactActions();
  const link = linkTo({ kind: summary.type, id: summary.id });
  const share = useAction(
    async () =>
      shareImage({
        dataUri: await captureView(card),
        message: `${name}\n${link}`,
        fileName: `${summary.type}-${summary.id}.png`,
      }),
    { inline: true },
  );
  return { share, copyLink: () => copy(link) };
}
