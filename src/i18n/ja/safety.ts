import type { Strings } from '../strings';

export const safety: Strings['safety'] = {
  title: '身を守る行動',
  whatToDo: 'とるべき行動',
  topicLabel: '状況',
  topic: { during: '揺れの最中', after: '揺れのあと', coast: '海の近く' },
  footnote:
    '自治体などの指示を最優先してください。Quakeglassは緊急地震速報も津波警報も伝えません。',
  safe: '無事を伝える',
  safeMessage: '地震がありましたが、私は無事です。',
  safeAfterEvent: '{{place}}でM{{magnitude}}の地震がありましたが、私は無事です。',
  steps: {
    drop: { title: 'まず低く', detail: '揺れで倒される前に、両手と両ひざをついてください。' },
    cover: {
      title: '頭を守り',
      detail: '丈夫な机の下か、ガラスから離れた内側の壁ぎわで、頭と首を守ってください。',
    },
    holdOn: {
      title: '動かない',
      detail:
        '揺れが収まるまで机の脚などにつかまってください。外へ飛び出したり、戸口に立ったりしないでください。',
    },
    checkInjuries: {
      title: 'けがを確認する',
      detail: '応急手当をしてください。重傷の人がいれば助けを呼んでください。',
    },
    leaveBuilding: {
      title: '建物に被害があれば',
      detail: '靴をはき、階段で外へ出てください。建物から十分に離れ、中へは戻らないでください。',
    },
    expectAftershocks: {
      title: '余震に備える',
      detail: '揺れるたびに「まず低く、頭を守り、動かない」。',
    },
    protectFirst: {
      title: 'まず身を守る',
      detail: '安全に動けるようになるまで「まず低く、頭を守り、動かない」。',
    },
    highGround: {
      title: '高台へ避難する',
      detail:
        '長い揺れや強い揺れのあとは、すぐに高台か内陸へ、できるだけ徒歩で避難してください。津波警報を待たないでください。',
    },
    waves: {
      title: '避難先にとどまる',
      detail:
        '津波は何時間も繰り返し来ることがあり、第1波が最大とは限りません。公式に解除されるまで戻らないでください。',
    },
  },
  notes: {
    bed: { title: '寝ているとき', detail: 'うつぶせになり、枕で頭と首を守ってください。' },
    wheelchair: { title: '車いすのとき', detail: 'ブレーキをかけ、頭と首を守ってください。' },
    outdoors: { title: '屋外にいるとき', detail: '建物や電線から離れて、姿勢を低くしてください。' },
    driving: {
      title: '運転中',
      detail: '橋や電線を避けて道路の端に止め、車内にとどまってください。',
    },
    nearSea: {
      title: '海の近くで、長い揺れや強い揺れを感じたら',
      detail: 'すぐに高台へ避難してください。',
    },
    gas: {
      title: 'ガスのにおいがしたら',
      detail: '火やスイッチを使わず、外へ出てから通報してください。',
    },
    trapped: {
      title: '閉じ込められたら',
      detail: '口を覆ってください。メッセージを送るか、配管をたたいて知らせてください。',
    },
    family: { title: '家族への連絡', detail: '電話ではなくメッセージを使ってください。' },
    seaChange: {
      title: '海の様子が変わったら',
      detail:
        '海面の急な上昇や低下、大きな海鳴りに気づいたら、揺れを感じていなくてもすぐに避難してください。',
    },
    noHighGround: {
      title: '高台へ行けないとき',
      detail: '鉄筋コンクリート造の高い建物で、できるだけ上の階へ避難してください。',
    },
    boat: {
      title: '船に乗っているとき',
      detail: '沖では水深の深い海域にとどまってください。港では船を離れ、高台へ避難してください。',
    },
  },
};
