import type { Strings } from '../strings';

export const globe: Strings['globe'] = {
  accessibility: {
    label: '地球儀',
    hint: '同じ地震を「一覧」で文字として読めます。',
    actionLabels: {
      zoomIn: '拡大',
      zoomOut: '縮小',
      panNorth: '北へ移動',
      panSouth: '南へ移動',
      panEast: '東へ移動',
      panWest: '西へ移動',
    },
  },
  namedView: {
    empty: '{{name}}付近を中心とした地球儀。',
    events_other:
      '{{name}}付近を中心とした地球儀。地震は全部で{{count, number}}回、最大マグニチュード{{magnitude}}。',
  },
  unnamedView: {
    events_other: '地球儀。地震は{{count, number}}回、最大マグニチュード{{magnitude}}。',
  },
  controls: {
    alerts: 'アラート',
    settings: '設定',
    plates: 'プレート境界',
    myLocation: '現在地',
    zoomIn: '拡大',
    zoomOut: '縮小',
    compass: '北を上にする',
    legend: '凡例',
    list: '一覧',
    places: '地点',
    search: '検索',
    filters: '絞り込み',
    playback: '再生',
  },
  status: {
    loading: '更新中…',
    updated: '更新：{{age}}',
    offline: 'オフライン',
    error: '接続なし',
    cacheAge: '最終更新：{{age}}',
    sourceDown: '{{agency}}に接続できません',
  },
  loading: '地球儀を読み込み中',
  strongest: '最大の地震',
  unsupported: {
    title: 'この端末では地球儀を表示できません',
    message: '端末のグラフィックスが対応していません。一覧、検索、絞り込み、アラートは使えます。',
  },
  dataStatus: {
    title: '情報源',
    agencyNames: { US: '米国地質調査所（USGS）', EU: '欧州地中海地震学センター（EMSC）' },
    failed: '応答なし',
    neverUpdated: '未取得',
    interval_other: 'Quakeglassを開いている間は、{{count, number}}分ごとに両方を確認します。',
    refresh: '今すぐ更新',
  },
};
