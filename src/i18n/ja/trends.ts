import type { Strings } from '../strings';

export const trends: Strings['trends'] = {
  title: '傾向',
  subtitle: '全世界 · M{{magnitude, number}}以上 · USGS',
  period: '過去30日間',
  pastPeriod: '{{date}}までの30日間',
  outdated: 'USGSに接続できないため、{{date}}までの数値です。',
  question: '普段と違う？',
  verdict: {
    normal: 'いいえ、通常の範囲です',
    busier: 'はい、普段より多めです',
    quieter: 'はい、普段より少なめです',
  },
  count_other: '過去30日間のM{{magnitude, number}}以上の地震は<b>{{count, number}}回</b>です。',
  pastCount_other:
    '{{date}}までの30日間のM{{magnitude, number}}以上の地震は<b>{{count, number}}回</b>です。',
  dominantArea: '多くは{{area}}付近で起きました。',
  usualRange: '通常は{{usualLow, number}}〜{{usualHigh, number}}回',
  months: {
    title: '月別',
    legend: '通常の範囲',
    strongest: '{{area}} M{{magnitude}}',
    chartLabel_other: '月別の地震回数のグラフ、最多は{{month}}の{{count, number}}回',
  },
  byMagnitude: '規模別',
  depths: {
    title: '深さ別',
    shallow_other: '浅い {{count, number}}回',
    intermediate_other: 'やや深い {{count, number}}回',
    deep_other: '深い {{count, number}}回',
  },
  mostActive: '地震の多い地域',
  largest: '{{year}}の大きな地震',
  export: {
    action: 'CSV書き出し',
    failed: 'ファイルを書き出せませんでした。端末の空き容量を確認してください。',
  },
};
