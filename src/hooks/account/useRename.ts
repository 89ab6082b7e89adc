import { saveDisplayName } from '../../api/account';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../common/useAction';

export function useRename() {
  const { uid } = useAccount();
  return useAction((name: string) => saveDisplayName(uid, name), {
    inline: true,
    needsConnection: true,
  });
}
