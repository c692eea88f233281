import type { Strings } from '../strings';

export const search: Strings['search'] = {
  field: '地点や地域を検索',
  placeholder: '地名、年、緯度・経度',
  correction: '「{{correction}}」の結果を表示しています',
  mostActive: '地震の多い地域',
  regions: '地域',
  towns: '地点',
  earthquakes: '地震',
  otherEarthquakes: 'その他の地震',
  filteredCount_other: '条件に該当{{count, number}}件',
  hiddenCount_other: '条件外に{{count, number}}件',
  upTo: '最大',
  noEvents: '条件に該当なし',
  strongest: '最大マグニチュード{{magnitude}}',
  start: {
    title: '地点を探す',
    message: '都市、国、ヒマラヤなどの地震帯、緯度・経度で検索できます。',
  },
  noResults: {
    title: '「{{query}}」は見つかりませんでした',
    message:
      '表記を確認するか、近くの大きな都市で試してください。過去の地震を探すには年を加えます。',
    action: '検索をクリア',
  },
  outOfRange: {
    title: '緯度・経度が範囲外です',
    message: '緯度（−90〜90）、経度（−180〜180）の順に入力してください。',
  },
  townsFailed: '都市の一覧を読み込めませんでした',
  regionPicker: { title: '地域', field: '地域を検索', worldwide: '全世界' },
  includesTown: '{{townName}}を含む',
};
