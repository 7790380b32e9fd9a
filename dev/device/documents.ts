/** Stands in for the system's file dialogs with a file input and a download. */
import type { Documents } from '../../apps/mobile/src/device/documents';

/** Null when the dialog is cancelled. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    input.onchange = input.oncancel = (): void => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    // A detached input can be collected while its dialog is still open.
    document.body.append(input);
    input.click();
  });
}

export const documents: Documents = {
  async pick() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },

  async save({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
