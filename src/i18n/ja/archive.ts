import type { Strings } from '../strings';

export const archive: Strings['archive'] = {
  loading: '過去の地震を読み込み中',
  failed: {
    title: '記録を読み込めません',
    message: '接続を確認してください。',
    action: '再試行',
  },
  paused: {
    title: 'ダウンロード停止中',
    message: '過去の地震の{{percentage, number}}%を取得済みです。',
    action: '再開',
  },
  storage: {
    section: 'ストレージ',
    title: '過去の地震データ',
    empty: '未ダウンロード',
    size: '{{megabytes}} MB（オフライン用に保存）',
    clearTitle: '過去の地震データを消去しますか？',
    clearMessage:
      '次に必要になったときに再ダウンロードします。アラート、地点、過去30日間のデータは残ります。',
    clearFailed: '過去の地震データを消去できませんでした。',
  },
};
