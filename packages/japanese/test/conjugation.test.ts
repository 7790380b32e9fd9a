/** A conjugated word is one token that knows its lemma and the forms applied. */
import { describe, expect, test } from 'vitest';
import { formNames } from '../src';
import { exits, rules } from '../src/conjugation/rules';
import { bracketed, rows, tapped } from './builtAnalyser';

const tables = {
  'each class of verb': `
    本を[買った] 買う past
    手紙を[書いて] 書く te
    海で[泳いだ] 泳ぐ past
    彼と[話します] 話す polite
    ここで[待とう] 待つ volitional
    猫が[死んだ] 死ぬ past
    外で[遊ばない] 遊ぶ negative
    薬を[飲めば]治る 飲む conditional
    早く[走れ]！ 走る imperative
    学校へ[行って] 行く te
    罪を[問うて] 問う te
    机の上に[ありました] 有る polite past
    先生が[おっしゃいました] 仰る polite past
    明日も[来よう] 来る volitional
    こっちへ[こい] 来る imperative
    早く[しろ] 為る imperative
    彼を[愛さない] 愛する negative
    金を[くれ] 呉れる imperative`,
  'chains of endings': `
    肉を[食べさせられませんでした] 食べる causative passive polite negative past
    酒を[飲まされた] 飲む causative passive past
    彼に[会いたくなかったら] 会う desire negative conditional
    英語が[話せなくて] 話す potential negative te
    よく[読まれています] 読む passive progressive polite
    子供が[遊びたがっていた] 遊ぶ desire showing progressive past
    カードは[使えません] 使う potential polite negative
    生で[食べられる] 食べる potentialOrPassive
    留学[したくない] 為る desire negative
    早く[寝なさい] 寝る polite imperative
    [泣いたり]笑ったり 泣く listing
    今にも[倒れそうな]家 倒れる seeming attributive`,
  'adjectives and the copula': `
    昨日は[寒くなかった] 寒い negative past
    [高くありません] 高い polite negative
    [安ければ]買う 安い conditional
    天気が[よかった]ので 良い past
    [おいしそう]だ 美味しい seeming
    [静かな]夜 静か attributive
    雨[だった] だ past
    学生[じゃなかった] だ negative past
    雨[でした] です past
    医者[ではありません] です negative`,
  speech: `
    何を[読んでる]の 読む progressive
    まだ[食べてない] 食べる progressive negative
    傘を[忘れちゃいました] 忘れる completion polite past
    全部[飲んじゃおう] 飲む completion volitional
    [壊れちまった] 壊れる completion past
    パンを[買っといて] 買う preparation te
    もう[帰らなきゃ] 帰る negative conditional casual
    早く[起きなくちゃ] 起きる negative te casual
    もう[行かなくっちゃ] 行く negative te casual
    何と[言われた]って行く 言う passive past
    やめろ[っつってる]だろ っつう progressive
    全然[終わんない] 終わる casual negative
    よく[わかんない] 分かる casual negative
    宿題を[しなくちゃ] 為る negative te casual
    話して[くんない]？ 呉れる negative
    俺は[知らねえ] 知る negative casual
    どこ[見てん]の 見る progressive casual
    一緒に[帰ろ] 帰る volitional casual
    [うるせえ]な 煩い casual
    [寒っ]！ 寒い casual`,
  'literary and Kansai endings': `
    何も[言わず]に 言う negative
    誰も[知らぬ] 知る negative literary
    [急がねば] 急ぐ negative conditional literary
    二度と[行くまい] 行く negative volitional
    [美しき]人 美しい attributive literary
    [失われし]都 失う passive past attributive literary
    [知らざりし]こと 知る negative past attributive literary
    彼を[走らしめた] 走る causative literary past
    [急がば]間に合う 急ぐ conditional literary
    もう[帰らな]あかん 帰る negative conditional kansai
    誰も[けえへん] 来る negative kansai
    [見いひんかった] 見る negative kansai past
    [泣かんといて] 泣く negative te kansai
    [教えたる]わ 教える favour kansai
    今日は[行かへん] 行く negative kansai
    何を[言うてる]の 言う kansai progressive
    先生が[帰らはった] 帰る polite kansai past
    よう[知っとる]な 知る progressive kansai`,
};

describe.each(Object.entries(tables))('%s', (_, table) => {
  test.each(rows(table))('%s is %s', (marked, lemma, ...forms) => {
    expect(tapped(marked)).toMatchObject({
      surface: bracketed(marked),
      lemma,
      forms,
    });
  });
});

test.each(
  rows(`
    [行いた] 行く
    [食べった] 食べる
    [読みた] 読む
    [書きない] 書く
    [あらない] 有る
    [いかった] いい`),
)('%s is no form of %s', (marked, lemma) => {
  expect(tapped(marked)).not.toMatchObject({
    surface: bracketed(marked),
    lemma,
  });
});

test('every rule leads to a state or an exit, and every form has a rule', () => {
  const all = Object.values(rules).flat();
  const known: string[] = [...Object.keys(rules), ...exits];
  expect(all.filter(([, next]) => !known.includes(next))).toEqual([]);
  expect(new Set(all.flatMap(([, , ...forms]) => forms))).toEqual(
    new Set(formNames),
  );
});
