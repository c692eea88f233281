import type { Strings } from '../strings';

export const sequence: Strings['sequence'] = {
  title: '余震',
  countWithin_other: '{{distance}}以内で{{count, number}}回',
  role: {
    foreshock: 'この地震は前震でした',
    provisionalMainshock: '現時点ではこの地震が本震です',
    mainshock: 'この地震は本震でした',
    unknown: '一連の地震活動のひとつです',
    aftershock: 'この地震は余震でした',
  },
  foreshockCount_other: '前震{{count, number}}回',
  largestAftershock: '最大余震M{{magnitude}}',
  chartLabel_other: '地震{{count, number}}回のマグニチュードと時間のグラフ、最大M{{magnitude}}',
  limited: 'M{{magnitude, number}}以上のみ数えています。',
  limitedBefore: '{{date}}より前は、M{{magnitude, number}}以上のみ数えています。',
  mainshockLink: '本震M{{magnitude}}',
  replay: '地球儀で再生',
  trend: {
    week: {
      rising: '増加：直近1週間は{{recentCount, number}}回、その前の週は{{previousCount, number}}回',
      falling:
        '減少：直近1週間は{{recentCount, number}}回、その前の週は{{previousCount, number}}回',
      level: '直近1週間は{{recentCount, number}}回、その前の週は{{previousCount, number}}回',
      noneReported: '過去2週間の報告なし',
    },
    day: {
      rising: '増加：直近1日は{{recentCount, number}}回、その前の1日は{{previousCount, number}}回',
      falling: '減少：直近1日は{{recentCount, number}}回、その前の1日は{{previousCount, number}}回',
      level: '直近1日は{{recentCount, number}}回、その前の1日は{{previousCount, number}}回',
      noneReported: '過去2日間の報告なし',
    },
    sixHours: {
      rising:
        '増加：直近6時間は{{recentCount, number}}回、その前の6時間は{{previousCount, number}}回',
      falling:
        '減少：直近6時間は{{recentCount, number}}回、その前の6時間は{{previousCount, number}}回',
      level: '直近6時間は{{recentCount, number}}回、その前の6時間は{{previousCount, number}}回',
      noneReported: '過去12時間の報告なし',
    },
  },
  forecast: {
    title: 'さらに1回以上起きる確率',
    period: 'USGSの予測（{{from}}〜{{to}}）',
    minMagnitude: 'M{{magnitude}}以上',
    spokenChance: 'マグニチュード{{magnitude}}以上：{{chance}}',
    percent: '{{percent}}%',
    belowPercent: '{{percent}}%未満',
    abovePercent: '{{percent}}%超',
  },
};
