/** The wording of recording a phrase. */
export const recording = {
  record: 'Record yourself',
  again: 'Record again',
  stop: 'Stop recording',
  denied: 'Enable microphone in Settings',
  failed: "Couldn't record. Is another app using the microphone?",
  unplayable: "Couldn't play this take. Record it again.",
  original: 'Original',
  mine: 'Mine',
  both: 'Both',
};
