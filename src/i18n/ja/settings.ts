import type { Strings } from '../strings';

export const settings: Strings['settings'] = {
  title: '設定',
  subscription: {
    label: 'サブスクリプション',
    none: '再生、検索、広告なしなど',
    active: '有効。プランの確認・解約',
    expired: '終了。再登録でまた使えます',
    unverified: 'ストアで確認できるまで一時停止',
    pending: '承認待ち',
  },
  restoreResult: {
    restored: 'Quakeglass Proを復元しました。',
    nothingToRestore:
      '復元できる購入がありません。このストアのアカウントに有効なサブスクリプションはありません。',
    unreachable: 'ストアに接続できません。接続を確認して、もう一度お試しください。',
  },
  display: '表示',
  language: { title: '言語', system: '端末と同じ' },
  units: { title: '単位', km: 'キロメートル', mi: 'マイル' },
  theme: { title: 'テーマ', system: '自動', light: 'ライト', dark: 'ダーク' },
  plates: 'プレートと断層',
  haptics: '触覚フィードバック',
  locationSection: '位置情報と地点',
  useLocation: '位置情報を使う',
  locationStatus: {
    notRequested: '距離の表示と現在地周辺のアラートに使用',
    off: '距離の表示と現在地周辺のアラートに使用',
    denied: '未許可。オンにすると再度確認します',
    blocked: '端末の設定で許可されていません',
    locating: '現在地を取得中',
    unavailable: '取得できません。位置情報サービスを確認してください',
    active: 'おおよその位置を端末内にのみ保存',
  },
  about: 'このアプリについて',
  version: 'Quakeglass {{version}}',
  tagline: '世界の地震を、地球儀でライブ表示',
};
