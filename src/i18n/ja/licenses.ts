import type { Strings } from '../strings';

export const licenses: Strings['licenses'] = {
  title: 'ライセンス',
  subtitle_other: 'Quakeglassは次の{{count, number}}個のオープンソースパッケージを使用しています。',
  missingText:
    '{{spdxId}}ライセンスで公開されています。このパッケージにライセンスファイルは含まれていません。',
};
