import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groupNameForm } from '../../../domain/friends/calls';
import { MAX_GROUP_NAME_LENGTH } from '../../../domain/friends/limits';
import { useAction } from '../../hooks/common/useAction';
import { Button, FormField, Notice, Sheet } from '../common';

interface Props {
  visible: boolean;
  /** The name to change. Without one, the sheet names a new group. */
  name?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it by accident loses no typing. */
export function GroupNameSheet({ visible, name = '', onSave, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(groupNameForm), values: { name } });
  const save = useAction(
    form.handleSubmit(async (values) => {
      await onSave(values.name);
      onClose();
      form.reset();
    }),
    { inline: true },
  );

  return (
    <Sheet
      visible={visible}
      title={t(name ? 'friends.group.rename' : 'friends.group.new')}
      onClose={onClose}
      footer={
        <Button
          label={t(name ? 'common.save' : 'friends.group.create')}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        maxLength={MAX_GROUP_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <Notice kind="error" message={save.error} />
    </Sheet>
  );
}
