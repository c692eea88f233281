import type { Strings } from '../strings';

export const alerts: Strings['alerts'] = {
  title: 'アラート',
  intro: 'タップするとオンになります。あとから変更できます。',
  lastChecked: '最終確認：{{age}}',
  notChecked: 'まだ確認していません',
  noneActive: '有効なアラートはありません',
  newRule: '新規アラート',
  disclaimer:
    'アラートは観測機関の報告をもとに届くため、地震から15分以上かかることがあります。緊急地震速報ではありません。',
  ruleLimit_other: 'アラートは{{count, number}}件までです。追加するには1件削除してください。',
  slotMoved: 'Proなしで同時に使えるアラートは1件です。「{{name}}」に切り替えました。',
  dismissIssue: 'このお知らせを隠す',
  firstMagnitude: '第1報はM{{magnitude}}',
  defaultName: {
    nearMe: '現在地周辺',
    savedLocation: '登録地点の周辺',
    region: '指定した地域',
    anywhere: '全世界のM{{magnitude}}以上',
    III: '体に感じる可能性のある地震',
    IV: 'やや弱い揺れ',
    V: '中程度の揺れ',
    VI: '強い揺れ',
  },
  rule: {
    nearMe: '現在地から<strong>{{radius}}</strong>以内の<strong>M{{magnitude}}以上</strong>',
    savedLocation:
      '<place/>から<strong>{{radius}}</strong>以内の<strong>M{{magnitude}}以上</strong>',
    region: '<place/>の<strong>M{{magnitude}}以上</strong>',
    anywhere: '全世界の<strong>M{{magnitude}}以上</strong>',
    shakingNearMe: '現在地で<strong>改正メルカリ震度{{level}}以上</strong>（M{{magnitude}}以上）',
    shakingAtLocation:
      '<place/>で<strong>改正メルカリ震度{{level}}以上</strong>（M{{magnitude}}以上）',
    spoken: {
      shakingNearMe:
        '現在地で改正メルカリ震度{{intensity, number}}以上、マグニチュード{{magnitude}}以上',
      shakingAtLocation:
        '{{name}}で改正メルカリ震度{{intensity, number}}以上、マグニチュード{{magnitude}}以上',
    },
    missingArea: 'このアラートの対象地点は削除されています',
    quietHours: '通知休止 {{quietStart}}〜{{quietEnd}}',
    quietHoursWithException: '通知休止 {{quietStart}}〜{{quietEnd}}（強い揺れを除く）',
    lockedByMagnitude: '無効：Proが必要です',
    lockedByCount: '無効：Proなしで同時に使えるのは1件です',
    pausedWithoutLocation: '停止中：位置情報が必要です',
    pausedWithoutArea: '停止中：別の範囲を選んでください',
    editHint: 'このアラートを編集します',
  },
  presets: {
    title: 'おすすめのアラート',
    felt: '現在地で改正メルカリ震度III以上',
    strongNearMe: '現在地で改正メルカリ震度VI以上となる、M{{magnitude}}以上の地震',
    strongAtLocation: '{{name}}で改正メルカリ震度VI以上となる、M{{magnitude}}以上の地震',
    strongAtNewLocation: '選んだ地点で改正メルカリ震度VI以上となる、M{{magnitude}}以上の地震',
    major: '世界の大地震',
    needsLocation: '位置情報がオフか、許可されていません',
    addHint: 'このアラートをオンにします',
    matchLabel: '条件に合った地震',
    matchCount_other: '過去{{count, number}}日間で{{matchCount, number}}回',
    custom: { title: 'カスタムアラート', subtitle: '規模、範囲、時間帯を自分で設定' },
  },
  issue: {
    rulesUnreadable: {
      title: 'アラートが停止しました',
      message:
        '保存したアラートの一部を読み込めませんでした。内容を確認し、足りないものを追加してください。',
    },
    notificationsOff: {
      title: '通知がオフです',
      message: 'アラートは保存されていますが、通知を許可するまで届きません。',
    },
    checksFailing: {
      title: '地震情報を確認できません',
      message: 'USGSにもEMSCにも接続できません。再試行を続けます。',
    },
    locationMissing: {
      title_other: '{{count, number}}件のアラートが停止しました',
      message_other: '位置情報が必要です。端末の外には送信されません。',
    },
    areaMissing: {
      title_other: '{{count, number}}件のアラートが停止しました',
      message_other: '対象の地点が削除されています。',
    },
    proRequired: {
      title_other: '{{count, number}}件のアラートが停止しました',
      message_other: 'Proが必要ですが、現在は有効ではありません。',
    },
    backgroundBlocked: {
      title: 'バックグラウンドでの確認がオフです',
      message: 'アラートはQuakeglassを開いている間だけ届きます。',
    },
    timeZoneChanged: {
      title: '移動しましたか？',
      message:
        '現在地周辺のアラートは前回の位置を使っています。Quakeglassを開いて更新してください。',
    },
  },
  banner: {
    undetermined: {
      title: '通知を許可してください',
      message: '地震をお知らせするには、通知の許可が必要です。',
      action: '許可',
    },
    blockedChannel: {
      title: '「{{channel}}」がオフです',
      message: 'この通知は端末の設定でオフになっています。',
    },
    background: {
      ios: {
        title: '「アプリのバックグラウンド更新」がオフです',
        message: 'オンにするまで、アラートはQuakeglassを開いている間だけ届きます。',
      },
      android: {
        title: 'バックグラウンドでのバッテリー使用が制限されています',
        message:
          'アプリの設定の「バッテリー」で許可するまで、アラートはQuakeglassを開いている間だけ届きます。',
      },
    },
    useLocation: '位置情報を使う',
    failure: { title: 'アラートを表示できませんでした', message: '次回の確認時に再試行します。' },
  },
  history: {
    title: '最近のアラート',
    empty: '条件に合う地震がここに表示されます。',
    otherAgencyMagnitude: '{{agency}}ではM{{magnitude}}',
    status: {
      sent: '通知済み',
      summarized: 'まとめて通知',
      deferred: '保留中',
      unsent: '未通知',
      withdrawn: '取り消し',
    },
  },
  delivery: {
    title: 'アラートの動作確認',
    backgroundCheck: 'バックグラウンドでの最終確認',
    noBackgroundCheck: '未実行',
    failingSince: '{{time}}から失敗しています',
    sendTest: 'テスト通知を送る',
    testResult: {
      sent: 'テスト通知を送りました',
      blocked: 'Quakeglassの通知がオフです。',
      failed: 'テスト通知を表示できませんでした。もう一度お試しください。',
    },
  },
};
