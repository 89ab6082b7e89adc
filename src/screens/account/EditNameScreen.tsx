import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice, Screen } from '../../components/common';
import { useAccount } from '../../context/AccountContext';
import { useNameForm } from '../../hooks/account/useNameForm';
import { useRename } from '../../hooks/account/useRename';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const save = useRename();
  const { field, submit, dirty } = useNameForm(displayName, async (name) => {
    if (!(await save.run(name))) return;
    allowLeaving();
    navigation.goBack();
  });
  const allowLeaving = useDiscardGuard(dirty);

  return (
    <Screen
      title={t('profile.editName')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={submit} />}
    >
      <FormField {...field} />
      <Notice kind="error" message={save.error} />
    </Screen>
  );
}
