/** Stands in for the phone's recorder with MediaRecorder. */
import type { Microphone } from '../../../apps/mobile/src/device/media';
import { store } from './folder';

function open(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function close(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function isAllowed(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'granted';
}

export const microphone: Microphone = {
  ask: async () =>
    (await isAllowed()) ||
    open()
      .then(close)
      .then(
        () => true,
        (error: DOMException) => error.name !== 'NotAllowedError',
      ),
  isAllowed,
  openSettings() {
    // eslint-disable-next-line no-alert
    alert(
      "A phone opens its Settings here. Allow the microphone in this site's settings.",
    );
  },
  async start() {
    const stream = await open();
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<BlobEvent>(resolve => {
      recorder.ondataavailable = resolve;
    });
    recorder.start();
    return {
      async finish(stem) {
        recorder.stop();
        close(stream);
        const path = `${stem}.webm`;
        await store(path, (await recorded).data);
        return { path, kind: 'audio' };
      },
    };
  },
};
