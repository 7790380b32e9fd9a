/** Stands in for the phone's voice with the browser's. */

export function speak(text: string): void {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.lang = 'ja-JP';
  speechSynthesis.cancel();
  speechSynthesis.speak(utterance);
}
