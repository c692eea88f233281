import type { Strings } from '../strings';

export const impact: Strings['impact'] = {
  title: '影響',
  source: 'USGSの推定（揺れのみ）',
  level: {
    green: { title: '影響レベル：緑', meaning: '死傷者や被害の可能性は低い見込みです。' },
    yellow: { title: '影響レベル：黄', meaning: '死傷者や被害が出る可能性があります。' },
    orange: {
      title: '影響レベル：オレンジ',
      meaning: '相当数の死傷者や大きな被害が見込まれます。',
    },
    red: { title: '影響レベル：赤', meaning: '多数の死傷者や広範囲の被害が見込まれます。' },
    pending: { title: '影響を精査中', meaning: 'USGSが推定を確認しています。' },
  },
  exposure: {
    about: {
      VI: '強い揺れ以上の範囲に約{{people}}人\n（改正メルカリ震度）',
      V: '中程度の揺れの範囲に約{{people}}人\n（改正メルカリ震度）',
      IV: 'やや弱い揺れの範囲に約{{people}}人\n（改正メルカリ震度）',
    },
    atLeast: {
      VI: '強い揺れ以上の範囲に少なくとも{{people}}人\n（改正メルカリ震度）',
      V: '中程度の揺れの範囲に少なくとも{{people}}人\n（改正メルカリ震度）',
      IV: 'やや弱い揺れの範囲に少なくとも{{people}}人\n（改正メルカリ震度）',
    },
    lowerBound: '少なくとも{{people}}',
  },
  millions_other: '{{tenThousands}}万',
  spokenPeople: '人口：{{people}}人',
  towns: { title: '主な都市', distance: '距離', people: '人口' },
  feltReports: {
    title_other: '体感報告{{count, number}}件',
    strongest: '報告された最大の揺れ：{{strength}}',
    source: '一般の人からUSGSへの報告',
  },
  legend: {
    shakeMap: 'USGS（改正メルカリ震度）',
    estimated: '推定（改正メルカリ震度）',
    rupture: '震源域',
    summary:
      '地図はUSGSによる揺れの分布です。改正メルカリ震度で、10段階中{{minimum, number}}から{{maximum, number}}です。',
    estimatedSummary:
      '地図は推定の揺れの分布です。改正メルカリ震度で、10段階中{{minimum, number}}から{{maximum, number}}です。',
  },
  status: {
    noMapYet: '揺れの分布図はまだありません',
    usualDelay: 'USGSの発表には通常30分ほどかかります',
    failed: '詳細を読み込めません',
    estimatedForNow: '現時点の揺れは推定です',
    incomplete: '一部が欠けているか、古い可能性があります',
  },
  mechanism: {
    title: '地震のタイプ',
    beachball: '発震機構',
    motion: '断層の動き',
    strikeSlip: { name: '横ずれ断層型', description: '断層の両側の岩盤が横にずれました' },
    reverse: { name: '逆断層型', description: '断層の片側が押されて乗り上げました' },
    normal: { name: '正断層型', description: '岩盤が引っ張られて片側がずり落ちました' },
  },
  coast: {
    title: '海の近くで、長い揺れや強い揺れを感じたら',
    advice: '公式の発表を待たず、今すぐ高台か内陸へ避難してください。',
    bulletins: '公式の津波情報',
    disclaimer: 'Quakeglassでは津波の有無はわかりません。',
    noCenter: '現地の防災機関の指示に従ってください。',
    steps: '海の近くでとる行動',
    center: {
      noaa: '米国津波警報センター（NOAA）',
      jma: '気象庁（日本の沿岸が対象）',
      bmkg: 'BMKG（インドネシアの沿岸が対象）',
      phivolcs: 'PHIVOLCS（フィリピンの沿岸が対象）',
      incois: 'インド津波早期警報センター（INCOIS）',
      ingv: 'INGV津波警報センター（イタリア）',
      koeri: 'カンディリ観測所（トルコ）',
      ipma: 'IPMA（ポルトガル）',
    },
  },
  about: {
    title: '数値について',
    magnitude: {
      title: 'マグニチュード',
      body: '地震そのものの規模です。観測機関がそれぞれ独自に求め、データが増えると更新するため、小数第1位の値が異なることがあります。',
    },
    defaultDepth: {
      title: '震源の深さ',
      body: '深さ{{depth}}は、測定値ではなく観測機関が仮に置いた値であることがよくあります。',
    },
    shaking: {
      title: '揺れ（改正メルカリ震度）',
      body: 'ある地点の揺れの強さを、改正メルカリ震度階級のローマ数字で表します。気象庁の震度階級とは別の尺度で、数字が同じでも揺れの強さは異なります。USGSのShakeMapは、観測値、体感報告、モデルを組み合わせたものです。ShakeMapがないときはQuakeglassがマグニチュードと距離から推定するため、1段階以上ずれることがあります。軟弱な地盤では、推定よりはるかに強く揺れることがあります。',
    },
    rupture: {
      title: '震源域',
      body: '地図の白い枠は、断層がずれた範囲をUSGSがモデル化し、真上から見たものです。震央だけでなく、この範囲全体で強く揺れます。',
    },
    impact: {
      title: '影響',
      body: '揺れだけを対象にしたUSGSの推定で、津波や土砂災害は含みません。「少なくとも」は、その揺れの範囲が地図の外まで続いていることを示します。都市の人口はGeoNamesによります。',
    },
    sequence: {
      title: '余震',
      body: '読み込んだ地震を、距離と時間でまとめたものです。M{{magnitude}}未満の地震は、観測機関がとらえていないものが多くあります。傾向は予測ではなく、今後さらに大きな地震が起きることもあります。',
    },
    forecast: {
      title: '予測',
      body: 'USGSの確率は、予測の作成時点から数えた表示期間に対するものです。地震の起きる日時や場所は、誰にも予知できません。',
    },
    mechanism: {
      title: '発震機構',
      body: '北を上にして、震源を真上から見た図です。岩盤の最初の動きは、濃い部分では外向きの「押し」、薄い部分では内向きの「引き」です。境目の2本の線のどちらかが断層面と考えられます。ブロックの図は動きの種類だけを示します。',
    },
  },
};
