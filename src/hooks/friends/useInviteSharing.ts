import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { formatCode } from '../../../domain/codes';
import { type CodeTarget } from '../../../domain/links';
import { useFeedback } from '../../context/FeedbackContext';
import { linkTo } from '../../navigation/linkRoutes';
import { captureView } from '../../platform/capture';
import { copyText } from '../../platform/clipboard';
import { haptics } from '../../platform/haptics';
import { shareImage, shareText } from '../../platform/share';
import { useAction } from '../common/useAction';

export function useInviteSharing(target: CodeTarget, title: string) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const code = formatCode(target.id);
  // A link does not survive installing the app, so the message also holds the code.
  const words = t(target.kind === 'friend' ? 'friends.code.addMe' : 'friends.code.joinMe', {
    code,
    title,
  });
  const message = `${words}\n${linkTo(target)}`;

  return {
    copy: useAction(async () => {
      await copyText(code);
      haptics.select();
      toast(t('common.copied'));
    }),
    shareLink: useAction(() => shareText(message)),
    sharePicture: useAction(async (view: RefObject<View | null>) =>
      shareImage({ dataUri: await captureView(view), message, fileName: `${target.id}.png` }),
    ),
  };
}
