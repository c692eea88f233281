import type { Strings } from '../strings';

export const list: Strings['list'] = {
  title: '地震一覧',
  count_other: '該当{{count, number}}件',
  sortLabel: '並べ替え',
  sort: { newest: '新しい順', strongest: '大きい順', nearest: '近い順' },
  today: '今日',
  yesterday: '昨日',
  loading: '地震情報を読み込み中',
  empty: {
    title: '条件に合う地震なし',
    longerPeriod: {
      lowerMagnitude: '期間を延ばすか、マグニチュードを下げてみてください。',
      sameMagnitude: '期間を延ばしてみてください。',
    },
    samePeriod: {
      lowerMagnitude: 'マグニチュードを下げてみてください。',
      sameMagnitude: '日付を変えるか、条件を減らしてみてください。',
    },
    periodCount: {
      '24h_other': 'ここでは過去24時間に{{count, number}}回報告されています。',
      '7d_other': 'ここでは過去7日間に{{count, number}}回報告されています。',
      '30d_other': 'ここでは過去30日間に{{count, number}}回報告されています。',
    },
    showPeriod: { '24h': '24時間を表示', '7d': '7日間を表示', '30d': '30日間を表示' },
  },
  error: {
    title: '地震情報を読み込めませんでした',
    message: '接続を確認して、もう一度お試しください。',
  },
};
