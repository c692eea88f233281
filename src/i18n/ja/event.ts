import type { Strings } from '../strings';

export const event: Strings['event'] = {
  loading: '地震情報を読み込み中',
  missing: {
    withdrawn: {
      title: '掲載されなくなりました',
      message: '観測機関がこの報告を取り消したか、M{{magnitude}}未満に更新しました。',
    },
    notFound: {
      title: '地震が見つかりません',
      message: '観測機関が取り消したか、発生から30日を過ぎた可能性があります。',
    },
    unreachable: {
      title: 'この地震を読み込めません',
      message: '端末に保存されておらず、最新の報告も読み込めませんでした。',
    },
  },
  depth: {
    label: '震源の深さ',
    shallow: '浅い',
    intermediate: 'やや深い',
    deep: '深い',
    aboveSeaLevel: '海面より上',
    noValue: '–',
    unknown: '不明',
  },
  distance: {
    label: '震央距離',
    fromUser: '現在地の{{direction}}',
    fromTown: '{{name}}の{{direction}}',
    fromLastPosition: '前回の位置の{{direction}}',
    fromLocation: '{{name}}の{{direction}}{{distance}}',
    prompt: '距離は？',
    enableLocation: '位置情報を使う',
  },
  feltIt: '揺れを報告',
  flyTo: '震央へ',
  openAgencyPage: '観測機関のページ',
  share: '共有',
  shareFailed: '現在、共有は利用できません。',
  shareHeadline: '{{kind}}：M{{magnitude}}、{{place}}',
  earthquake: '地震',
  magnitude: 'M{{magnitude}}',
  overlappingEvents: '付近の地震',
  details: '詳細',
  deviceTime: '端末の時刻',
  epicenterTime: '現地時刻',
  utcTime: 'UTC',
  coordinates: {
    label: '緯度・経度',
    north: '北緯{{degrees}}度',
    south: '南緯{{degrees}}度',
    east: '東経{{degrees}}度',
    west: '西経{{degrees}}度',
  },
  report: {
    primary: '主な報告',
    onlyReport: '唯一の報告',
    automatic: '自動処理',
    reviewed: '精査済み',
    epicenterOffset: '震央の差は{{distance}}',
    sameEpicenter: '震央は同じ',
    magnitudeDifference:
      '同じ地震を、{{otherAgency}}はM{{otherMagnitude}}、{{agency}}はM{{magnitude}}としています。観測機関がそれぞれ独自に求めているためです。',
  },
  spokenMagnitudeType: {
    mw: 'モーメントマグニチュード',
    mb: '実体波マグニチュード',
    ms: '表面波マグニチュード',
    ml: 'ローカルマグニチュード',
    md: '継続時間マグニチュード',
  },
};
