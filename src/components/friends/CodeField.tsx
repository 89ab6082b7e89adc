import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { formatCode, readCode, type CodeKind } from '../../../domain/codes';
import { MAX_MESSAGE_LENGTH, readCodeOrLink } from '../../../domain/links';
import { useAction } from '../../hooks/common/useAction';
import { readClipboard } from '../../platform/clipboard';
import { linkOrigin } from '../../platform/links';
import { fonts } from '../../theme';
import { TextField, WordButton } from '../common';

interface Props {
  kind: CodeKind;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => unknown;
  error?: string;
  autoFocus?: boolean;
}

export function CodeField({ kind, onChangeText, onSubmit, ...field }: Props) {
  const { t } = useTranslation();

  // A pasted message shrinks to its code. Typing is never rewritten, which would upset the keyboard.
  function change(text: string) {
    const link = readCode(kind, text) ? undefined : readCodeOrLink(kind, text, linkOrigin);
    onChangeText(link?.kind === kind ? formatCode(link.id) : text);
  }
  const paste = useAction(async () => {
    const text = await readClipboard();
    if (text) change(text.slice(0, MAX_MESSAGE_LENGTH));
  });

  return (
    <TextField
      {...field}
      label={t(kind === 'friend' ? 'friends.code.friend' : 'friends.code.label')}
      hint={t('friends.code.hint')}
      onChangeText={change}
      onSubmitEditing={() => onSubmit()}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : undefined}
      enterKeyHint="go"
      maxLength={MAX_MESSAGE_LENGTH}
      maxFontSizeMultiplier={1}
      style={styles.code}
      trailing={
        <WordButton icon="clipboard-outline" label={t('friends.code.paste')} onPress={paste.run} />
      }
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 2 },
});
