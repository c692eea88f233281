import type { Strings } from '../strings';

export const history: Strings['history'] = {
  seeAll_other: '全{{count, number}}件を見る',
  scope: '{{distance}}以内のM{{magnitude, number}}以上',
  footnote: 'USGSの初期数十年の記録には欠落があります。',
  event: {
    title: '過去の地震',
    radius: '{{distance}}以内',
    locked: '100年分の地震と比べる',
    rank: {
      largest: 'この付近の記録で最大',
      jointLargest: 'この付近の記録で最大に並ぶ規模',
      largestSince: 'この付近では{{year}}以来の規模',
      exceeded_other: 'この付近でこれを上回る記録は{{count, number}}回',
    },
    thisOne: 'この地震',
    offset: 'この地震の{{direction}}{{distance}}',
    chartLabel: 'この地震と、付近の大きな地震の1900年以降の年表',
  },
  place: {
    title: '1900年以降',
    locked: 'この付近で記録された大きな地震を見る',
    none: 'この付近にM{{magnitude, number}}以上の記録なし',
    now: '現在',
    chartLabel_other: '1900年以降の地震{{count, number}}回のグラフ、最大は{{year}}のM{{magnitude}}',
  },
  search: {
    title: '{{year}}の地震',
    count_other: 'M{{magnitude, number}}以上が{{count, number}}回',
    noResults:
      '過去の地震はM{{magnitude, number}}以上を掲載しています。国名か、年だけで検索してみてください。',
  },
};
