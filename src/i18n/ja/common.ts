import type { Strings } from '../strings';

export const common: Strings['common'] = {
  back: '戻る',
  cancel: 'キャンセル',
  clear: '消去',
  close: '閉じる',
  collapse: '折りたたむ',
  delete: '削除',
  dismiss: '閉じる',
  expand: 'もっと見る',
  loading: '読み込み中',
  lockedLabel: '{{label}}、Proが必要',
  openSettings: '設定を開く',
  reset: 'リセット',
  retry: '再試行',
  save: '保存',
  agency: { US: 'USGS', EU: 'EMSC' },
  eventCount_other: '地震{{count, number}}回',
  eventKind: {
    explosion: '爆発',
    landslide: '地すべり',
    iceQuake: '氷震',
    eruption: '噴火',
    other: 'その他の震動',
  },
  magnitudeLabel: 'マグニチュード{{magnitude}}',
};
