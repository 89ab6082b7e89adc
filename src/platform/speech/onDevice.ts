import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';

/** Whether the phone can hear this language without sending sound to Apple or Google. */
export async function hearsOnDevice(locale: string): Promise<boolean> {
  if (!recogniser.supportsOnDeviceRecognition()) return false;
  const supported = await recogniser.getSupportedLocales({}).catch(() => undefined);
  return supported?.installedLocales.includes(locale) ?? false;
}
