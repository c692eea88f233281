import type { Strings } from '../strings';

export const app: Strings['app'] = {
  openUrlFailed: 'ページを開けませんでした。',
  proEnded: 'Proのサブスクリプションが終了しました。',
  proPaused: 'ストアでサブスクリプションを確認できるまで、Proは一時停止します。',
  crash: {
    title: '問題が発生しました',
    message: 'アラート、地点、設定は失われていません。',
    action: '地球儀に戻る',
  },
  storageIssue: {
    writeFailed: '変更をまだ保存できていません。端末の空き容量を増やしてください。',
    unreadable: '保存した項目の一部を読み込めませんでした。アラートと地点を確認してください。',
    newerFormat:
      '新しいバージョンのQuakeglassで保存された項目があります。表示や変更にはアプリの更新が必要です。',
  },
  locationPrompt:
    'おおよその位置情報を、地震までの距離の表示と現在地周辺のアラートに使います。端末の外には送信されません。',
  locationIssue: {
    denied: '距離の表示にはおおよその位置情報が必要です。端末の外には送信されません。',
    blocked: '端末の設定でQuakeglassの位置情報がオフになっています。',
    unavailable: '現在地を取得できませんでした。位置情報サービスがオンか確認してください。',
  },
};
