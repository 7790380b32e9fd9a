/** The analyser cuts phrases into the right words, and reads them rightly. The cases are model-labelled. */
import { describe, expect, test } from 'vitest';
import { loadAnalyser } from '../src';
import {
  analyser,
  bracketed,
  cuts,
  lexiconBytes,
  rows,
  tapped,
} from './builtAnalyser';

test.each(
  rows(`
    池|に|魚|が|いる
    はは|は|はな|が|すき|です
    きのう|ともだち|と|こうえん|で|あそびました
    電話番号|を|教えて|ください
    食べて|しまった
    読んで|もらう
    冷やして|おく
    ホテル|ロビー|で|待つ
    ルミナリエス|は|魔法使い|だ
    それ|が|自然|だ|から|である
    えっ|？|うそ|でしょ|！
    マジ|で|ありえねえ
    すげえええ|！
    宿題|やっといて|ね
    行ってらっしゃい|。`),
)('cuts %s', expected => {
  expect(cuts(expected.replaceAll('|', ''))).toBe(expected);
});

const lemmas = {
  'words written alike': `
    公園に[行った] 行く いく
    実験を[行った] 行う おこなう
    [はし]をわたる 橋 はし
    ピアノを[ひく] 弾く ひく
    [かみ]にかく 紙 かみ
    別れが[辛い] 辛い つらい
    [辛い]料理が好き 辛い からい
    山田[君]が来た 君 くん
    [君]が好きだ 君 きみ
    安い[し]、おいしい し し
    「[いただきます]」 頂きます いただきます
    本を[いただきます] 頂く いただく
    「[なぜ]」 何故 なぜ
    [どう]思う 如何 どう`,
  'one word in several spellings': `
    よく[判る] 分かる わかる
    [ネコ]が好き 猫 ねこ
    [子ども]の本 子供 こども
    [てれび]をみる テレビ てれび
    [学こう]へいく 学校 がっこう
    よく[働らいた] 働く はたらく
    月が道を[照していた] 照らす てらす
    [気兼]をする 気兼ね きがね
    金を[払ふ] 払う はらう
    家へ[帰つて]寝た 帰る かえる
    [ワタシ]の家 私 わたし
    [仕方がありませんでした] 仕方がない しかたがない`,
  'stretched, narrow, decomposed and look-alike characters': `
    [すごーい] 凄い すごい
    [ありがとー] 有り難う ありがとう
    [おかーさん] お母さん おかあさん
    [長〜い]道 長い ながい
    好き[ですぅ] です です
    [ﾊﾟﾝ]を焼く パン ぱん
    [テレヒ\u3099]を見る テレビ てれび
    [力メラ]を買う カメラ かめら
    [ケ一キ]を焼く ケーキ けーき
    [協カ]してくれ 協力 きょうりょく
    [ー番]好きだ 一番 いちばん
    東京[ヘ]帰る へ へ
    [ひっどい]話 酷い ひどい
    [ダメっ]！ 駄目 だめ
    子を[𠮟った] 叱る しかる
    [⽇本]の夏 日本 にほん
    [こゝろ]の中 心 こころ
    [CD]を聞く ＣＤ しー・でぃー`,
};

describe.each(Object.entries(lemmas))('%s', (_, table) => {
  test.each(rows(table))('%s opens %s', (marked, lemma, lemmaReading) => {
    expect(tapped(marked)).toMatchObject({
      surface: bracketed(marked),
      lemma,
      lemmaReading,
    });
  });
});

test.each(
  rows(`
    来ない こない
    何ですか なんですか
    何を飲む なにをのむ
    四月一日に しがつついたちに
    七時十分に しちじじっぷんに
    煙草 たばこ
    来ます きます
    来れば くれば
    イタリア人 いたりあじん
    会議中 かいぎちゅう
    旅行会社 りょこうがいしゃ
    印刷会社 いんさつがいしゃ
    山田さん やまださん
    高橋先生 たかはしせんせい
    八匹 はっぴき
    三十本 さんじゅっぽん
    二十三本 にじゅうさんぼん
    何本 なんぼん
    数百本 すうひゃっぽん
    第1項 だいいっこう
    四時半 よじはん
    4人前 よにんまえ
    カナダ人です かなだじんです
    越前国 えちぜんのくに
    風情 ふぜい
    硝子 がらす
    提灯 ちょうちん
    眩暈がする めまいがする
    檜と杉 ひのきとすぎ
    六百円 ろっぴゃくえん
    午後九時 ごごくじ
    二十四人 にじゅうよにん
    二十五分 にじゅうごふん
    二十一冊 にじゅういっさつ
    五千部 ごせんぶ
    ２０２４年 にせんにじゅうよねん
    一九八〇年 せんきゅうひゃくはちじゅうねん
    13日 じゅうさんにち`),
)('reads %s as %s', (phrase, reading) => {
  expect(
    analyser
      .analyse(phrase)
      .map(token => token.reading)
      .join(''),
  ).toBe(reading);
});

test.each(
  rows(`
    猫[です] word counted
    猫[だ] word counted
    [鈴木]さん name counted
    [ゾルガンテ]が来た unmatched counted
    [エレン]が叫んだ unmatched counted
    [ごん]は山へ帰りました unmatched counted
    きのう[みおり]ちゃんにあった unmatched counted
    [きつね]さんとあそぶ word counted
    [りす]は、木にのぼった word counted
    駅[迄]歩く word counted
    駅[まで]歩く particle
    私[の]本 particle
    家[には]いない particle
    [1,500]円 numeral
    [三百五十]の numeral
    [Hello]と言う punctuation
    いいね[👍🏽] punctuation`),
)('%s is of kind %s', (marked, kind, counted) => {
  expect(tapped(marked)).toMatchObject({
    surface: bracketed(marked),
    kind,
    counted: counted === 'counted',
  });
});

test('an unmatched run is its own lemma', () => {
  expect(tapped('[ゾルガンテ]が来た')).toMatchObject({
    lemma: 'ゾルガンテ',
    lemmaReading: 'ぞるがんて',
  });
});

test('a sentence runs on through the spaces of a text for beginners', () => {
  expect(tapped('うみへ　[いった]').lemma).toBe('行く');
  expect(cuts('おなかが すきました')).toBe('おなかが すきました');
  expect(tapped('いやだと　[いった]').lemma).toBe('言う');
});

test('loads from bytes at any place in their buffer', () => {
  const shifted = new Uint8Array(lexiconBytes.length + 1).subarray(1);
  shifted.set(lexiconBytes);
  expect(loadAnalyser(shifted).analyse('猫がいる')).toEqual(
    analyser.analyse('猫がいる'),
  );
});
