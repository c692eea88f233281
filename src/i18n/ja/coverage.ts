import type { Strings } from '../strings';

export const coverage: Strings['coverage'] = {
  loading: 'この期間を読み込み中',
  percentage: '{{percentage, number}}%',
  failed: { title: 'この期間を読み込めませんでした', message: '接続を確認してください。' },
  partial: { title: '期間の一部が欠けています', message: '{{dates}}を読み込めませんでした。' },
  sourceFailed: {
    title: '{{agency}}から応答がありません',
    message: 'この機関の報告が欠けています。',
    partialMessage: 'この機関の{{dates}}の報告が欠けています。',
  },
  reduced:
    'M{{magnitude}}以上はすべて表示しています。それより小さい地震は多すぎて保持できませんでした。',
  chartGap: '欠落あり',
};
