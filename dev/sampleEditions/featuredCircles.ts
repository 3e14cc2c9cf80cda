import type { CircleContent } from './types';

function describeCircle(name: string, nameReading: string, author: string) {
  return { name, nameReading, author };
}

/** E101 opens with these circles, from East A-01a to A-12b on day 1, whatever the seed. */
export const FEATURED_CIRCLES: Partial<CircleContent>[] = [
  {
    ...describeCircle('星屑書房', 'ホシクズショボウ', '天野すばる'),
    items: [
      {
        title: '星屑の航海図',
        isNew: true,
        price: 500,
        format: 'B5 · 32ページ',
      },
    ],
  },
  {
    ...describeCircle('ねこまた亭', 'ネコマタテイ', '三毛谷たま'),
    items: [
      {
        title: 'ねこまた道中記',
        isNew: false,
        price: 300,
        format: 'A5 · 20ページ',
      },
    ],
  },
  { ...describeCircle('ソラノオト', 'ソラノオト', '青井かなで'), items: [] },
  describeCircle('月曜の喫茶室', 'ゲツヨウノキッサシツ', '豆田モカ'),
  describeCircle('ペンギン飛行社', 'ペンギンヒコウシャ', '氷室つばさ'),
  describeCircle('夜更かし工房', 'ヨフカシコウボウ', '深夜二時'),
  describeCircle('みかん箱', 'ミカンバコ', '有田こなつ'),
  describeCircle('Paper Moon', 'ペーパームーン', 'luna'),
  describeCircle('鉄路研究会', 'テツロケンキュウカイ', '軌道太郎'),
  describeCircle('あまやどり', 'アマヤドリ', '時雨しずく'),
  describeCircle('シロクマ堂', 'シロクマドウ', '北見ましろ'),
  describeCircle('紙ひこうき', 'カミヒコウキ', '折原ふう'),
  describeCircle('六畳間宇宙', 'ロクジョウマウチュウ', '畳野コスモ'),
  describeCircle('ひだまり日和', 'ヒダマリビヨリ', '日向ぽこ'),
  describeCircle('黒猫郵便局', 'クロネコユウビンキョク', '黒須ふみ'),
  describeCircle('カナリア座', 'カナリアザ', '歌川ことり'),
  describeCircle('海辺の図書館', 'ウミベノトショカン', '汐見栞'),
  describeCircle('ﾚﾄﾛｹﾞｰﾑ部', 'レトロゲームブ', 'ﾄﾞｯﾄ職人'),
  describeCircle(
    '世界の果ての小さな灯台で毎晩おいしい夜食をつくる会・東日本支部',
    'セカイノハテノチイサナトウダイデマイバンオイシイヤショクヲツクルカイヒガシニホンシブ',
    '岬ともり／夜食研究班一同（ゲスト多数）',
  ),
  describeCircle('ＮＥＯＮ街', 'ネオンガイ', 'ＲＥＩ'),
  describeCircle('金平糖ラボ', 'コンペイトウラボ', '甘利あられ'),
  describeCircle('よりみち文庫', 'ヨリミチブンコ', '道草あゆむ'),
  describeCircle('風見鶏レコード', 'カザミドリレコード', '風間ひびき'),
  {
    ...describeCircle('こもれび通信', 'コモレビツウシン', '森野ひより'),
    publication: 'こもれび日記',
    supplement:
      '森の喫茶店を舞台にした創作漫画です。新刊は第5巻と、初めてのフルカラー画集。既刊も少しだけ持っていきます。',
    webUrl: 'https://komorebi.example.com/',
    items: [
      {
        title: 'こもれび日記 5',
        isNew: true,
        price: 500,
        format: 'B5 · 36ページ',
      },
      {
        title: '森の喫茶店 画集',
        isNew: true,
        price: 1500,
        format: 'A4 · 48ページ',
      },
      {
        title: 'こもれび日記 4',
        isNew: false,
        price: 300,
        format: 'B5 · 28ページ',
      },
    ],
  },
];
