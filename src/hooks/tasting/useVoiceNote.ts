import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { bestLanguage } from '../../../domain/languages';
import { AROMA_IDS } from '../../../domain/tasting/aromas';
import type { Suggestion } from '../../../domain/tasting/calls';
import type { GridField } from '../../../domain/tasting/grids';
import { NOTE_LIMITS } from '../../../domain/tasting/notes';
import { speechLocale } from '../../../domain/tasting/voice/speechLocale';
import { aromasIn } from '../../../domain/tasting/voice/understand';
import { Vocabulary } from '../../../domain/tasting/voice/vocabulary';
import { call } from '../../api/call';
import { deviceLocale } from '../../platform/locale';
import { dictate, type DictationProblem } from '../../platform/speech/dictation';
import { useAction } from '../common/useAction';
import { useTastingWords } from './useTastingWords';

/** Listens, shows the aromas heard so far, then asks the server for suggestions. */
export function useVoiceNote(fields: GridField[]) {
  const { t, i18n } = useTranslation();
  const words = useTastingWords();
  const language = bestLanguage([i18n.language]);
  const microphone = useRef<AbortController>(undefined);
  const [listening, setListening] = useState(false);
  const [transcript, setTranscript] = useState('');
  const [problem, setProblem] = useState<DictationProblem | 'nothing'>();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);

  const heardAny = transcript !== '';
  const vocabulary = useMemo(
    () => (heardAny ? new Vocabulary(t('aromas', { returnObjects: true })) : undefined),
    [heardAny, t],
  );

  const stop = useCallback(() => microphone.current?.abort(), []);
  // The microphone never stays on behind another screen or app.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background' && listening) stop();
      });
      return () => subscription.remove();
    }, [listening, stop]),
  );
  useFocusEffect(useCallback(() => stop, [stop]));

  // On a failure the words stay, to be sent again or kept as they are.
  const suggest = useAction(
    async (heard: string) => {
      const speech = { transcript: heard.slice(0, NOTE_LIMITS.text), language, fields };
      const found = await call('suggestFromSpeech', speech);
      setTranscript('');
      setSuggestions((undecided) => [...undecided, ...found]);
      if (found.length === 0) setProblem('nothing');
    },
    { inline: true },
  );

  const listen = useAction(
    async () => {
      microphone.current = new AbortController();
      Keyboard.dismiss();
      setProblem(undefined);
      const heard = await dictate({
        locale: speechLocale(language, deviceLocale().country),
        hints: [...fields.map(({ label }) => label), ...AROMA_IDS.map(words.aroma)],
        onText(text) {
          setTranscript(text);
          if (text.length >= NOTE_LIMITS.text) stop();
        },
        onListening: () => setListening(true),
        signal: microphone.current.signal,
      }).finally(() => setListening(false));
      if (heard.text) await suggest.run(heard.text);
      else setProblem(heard.problem ?? 'nothing');
    },
    { inline: true, needsConnection: true },
  );

  return {
    listening,
    busy: listen.busy || suggest.busy,
    transcript,
    aromas: vocabulary ? aromasIn(vocabulary.read(transcript)) : [],
    problem,
    error: listen.error ?? suggest.error,
    suggestions,
    start: listen.run,
    stop,
    resend: () => suggest.run(transcript),
    forgetWords() {
      setTranscript('');
      suggest.clearError();
    },
    settle: (done: Suggestion) => setSuggestions((all) => all.filter((each) => each !== done)),
  };
}
