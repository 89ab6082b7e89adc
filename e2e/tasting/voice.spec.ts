import { DEFAULT_SETTINGS } from '../../domain/account/settings';
import { settingsRef } from '../../functions/src/shared/users';
import { expect, newPerson, SUBSCRIBER, test, type Phone } from '../support/phones';
import { startNote } from './steps';

/** The browser's recogniser needs Google's servers, so a script takes its place. */
const scriptSpeech = (phone: Phone, transcript: string) =>
  phone.page.evaluate(`void (window.webkitSpeechRecognition = class extends EventTarget {
    start() {
      const results = [[{ transcript: ${JSON.stringify(transcript)} }]];
      this.dispatchEvent(Object.assign(new Event('result'), { resultIndex: 0, results }));
    }
    stop() {
      this.dispatchEvent(new Event('end'));
    }
  })`);

test('@check11 @tasting speech becomes suggestions, until voice notes are turned off in Profile', async ({
  newPhone,
}) => {
  const person = await newPerson('Ana', { ...SUBSCRIBER, aiConsentAt: Date.now() });
  await settingsRef(person.uid).set({ ...DEFAULT_SETTINGS, aiVoiceOn: true });
  const phone = await newPhone({ person });
  await startNote(phone, 'Mosel Kabinett');
  await phone.tap('Speak your note');
  await phone.see('The microphone is off for this app. You can type your note.');
  await phone.shot('tasting-voice-denied');

  await phone.page.context().grantPermissions(['microphone']);
  await scriptSpeech(phone, 'Lime and green apples, no oak, high acidity');
  await phone.tap('Speak your note');
  await expect(phone.page.getByTestId('aroma-tag')).toHaveText(['Lime', 'Green apple']);
  await phone.shot('tasting-voice-listening');
  await phone.tap('Stop');
  await phone.see('Suggestions');
  await phone.shot('tasting-voice-suggestions');
  await phone.tap('Keep Aromas');
  await phone.tap('Keep Acidity');
  await phone.tap('Drop Comments');
  for (const kept of ['Lime', 'Green apple', 'Acidity: 4 of 5'])
    await expect(phone.control(kept)).toBeChecked();
  await expect(phone.control('Oak')).not.toBeChecked();
  await expect(phone.field('Comments')).toHaveValue('');

  await test.step('words spoken as the signal goes are not lost', async () => {
    await phone.tap('Speak your note');
    await expect(phone.control('Stop')).toBeVisible();
    await phone.goOffline();
    await phone.tap('Stop');
    await phone.see('Needs a connection');
    await phone.tap('Close');
    await phone.answer('Keep editing');
    await phone.tap('Keep');
    await expect(phone.field('Comments')).toHaveValue(/^Lime and green apples/);
    await phone.goOnline();
  });
  await phone.tap('Save');

  await phone.tab('Profile');
  await phone.page.getByRole('switch', { name: /^Voice notes/ }).click();
  await startNote(phone, 'Typed only');
  await expect(phone.control('Speak your note')).toBeHidden();
});
