import { gatherExport } from '../../../domain/account/dataExport';
import { utcDate } from '../../../domain/time';
import { call, LONG_CALL } from '../../api/call';
import { shareFile } from '../../platform/share';
import { useAction } from '../common/useAction';

export function useExport() {
  return useAction(async () => {
    const first = await call('exportMyData', {}, LONG_CALL);
    await shareFile({
      text: await gatherExport(first, (cursor) => call('exportMore', cursor, LONG_CALL)),
      fileName: `wine-beer-guide-${utcDate(Date.now())}.json`,
      mimeType: 'application/json',
    });
  });
}
