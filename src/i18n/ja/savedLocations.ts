import type { Strings } from '../strings';

export const savedLocations: Strings['savedLocations'] = {
  count_other: '{{count, number}} / {{limit, number}}地点',
  add: '地点を追加',
  footnote:
    '登録地点の近くの地震には、距離と推定の揺れが表示されます。どの地点もアラートの対象にできます。登録地点が端末の外に送信されることはありません。',
  empty: {
    title: '登録地点がありません',
    message: '自宅や家族の住む都市を追加すると、その場所の推定の揺れがわかります。',
  },
  deleteLabel: '{{name}}を削除',
  deleteTitle: '{{name}}を削除しますか？',
  deleteMessage_other:
    'この地点はアラート{{ruleNames}}の対象です。別の範囲を設定するまで、アラートは停止します。',
  ruleName: '「{{name}}」',
  deleted: '{{name}}を削除しました',
  undo: '元に戻す',
  searchLabel: '都市を検索',
  searchPlaceholder: '都市名または緯度・経度',
  searchPrompt: {
    title: '世界中のどの都市でも',
    message:
      '都市名か、38.27,\u00a0140.87のような緯度・経度を入力してください。オフラインでも検索できます。',
  },
  renameLabel: '{{name}}の名前を変更',
  nameDialog: {
    addTitle: '地点に名前を付ける',
    renameTitle: '地点の名前を変更',
    field: '名前',
    placeholder: '自宅',
  },
  saved: '登録済み',
  errors: {
    duplicate: '{{name}}は登録済みです。',
    limitReached: '登録できるのは{{limit, number}}地点までです。追加するには1つ削除してください。',
    emptyName: '名前を入力してください。',
    longName: '{{maxLength, number}}文字以内で入力してください。',
    duplicateName: '同じ名前の地点がすでにあります。',
    readOnly:
      '地点は新しいバージョンのQuakeglassで保存されています。変更するにはアプリを更新してください。',
  },
};
