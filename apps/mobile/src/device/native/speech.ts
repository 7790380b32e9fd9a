/** Says Japanese aloud in the system's voice, on expo-speech. */
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// On Android the library reads the whole tag as a language, so no region.
const language = Platform.OS === 'android' ? 'ja' : 'ja-JP';

export function speak(text: string): void {
  // Both calls go through one native queue, in this order.
  Speech.stop();
  // In a session of its own, speech doesn't depend on how the player left the app's.
  Speech.speak(text, { language, useApplicationAudioSession: false });
}
