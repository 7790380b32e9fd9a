/** Finds hiragana that stands where a name would: before a title, or as the subject that opens a clause. */

/** What may follow a name: a title, or a particle that is unlikely to be part of a word. */
const afterName = /さん|くん|ちゃん|君|([はが](?![ぁ-ん])|[はがの](?<=ん.))/g;
const nameShape = /^(?![ぁぃぅぇぉっゃゅょん])[ぁ-わん]+$/;
const LONGEST = 4;

/** Where the name that could start at each place would end. Undefined when there is none, as in most phrases. */
export function kanaNamesIn(text: string): Int32Array | undefined {
  let ends: Int32Array | undefined;
  for (let found; (found = afterName.exec(text));) {
    const { index: end, 1: particle } = found;
    for (let start = Math.max(0, end - LONGEST); start < end - 1; start++) {
      const before = text.charAt(start - 1);
      const opensClause = before < 'ぁ' || before > '鿿';
      const fits =
        end - start < LONGEST
          ? opensClause || !(particle || 'はがにともので'.includes(text[start]))
          : opensClause && !particle;
      if (fits && nameShape.test(text.slice(start, end))) {
        (ends ??= new Int32Array(text.length))[start] = end;
      }
    }
  }
  return ends;
}
