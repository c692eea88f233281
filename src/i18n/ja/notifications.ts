import type { Strings } from '../strings';

export const notifications: Strings['notifications'] = {
  channels: {
    nearby: '近くの地震',
    distant: '遠くの地震',
    silent: 'まとめ通知（音なし）',
    status: 'アラートの状態',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: '取り消し：M{{magnitude}} · {{place}}',
  withdrawnBody: '{{agency}}がこの報告を取り消しました',
  shaking: {
    user: '現在地の揺れ（推定）：{{strength}}',
    named: '{{name}}の揺れ（推定）：{{strength}}',
    lastPosition: '前回の位置の揺れ（推定）：{{strength}}',
  },
  distance: {
    user: '現在地の{{direction}}{{distance}}',
    named: '{{name}}の{{direction}}{{distance}}',
    lastPosition: '前回の位置の{{direction}}{{distance}}',
  },
  swarmTitle_other: 'ほかに{{count, number}}回の地震',
  quietHoursTitle_other: '通知休止中に{{count, number}}回の地震',
  strongest: '最大：{{title}}',
  testTitle: 'テスト通知',
  testBody: '通知は正常に届いています。これは地震の情報ではありません。',
};
