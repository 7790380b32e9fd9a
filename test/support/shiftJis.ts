/** Text as Japanese Windows saves it. */
import Encoding from 'encoding-japanese';

export function toShiftJis(text: string): Uint8Array {
  return Uint8Array.from(
    Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE'),
  );
}
