import type { Strings } from '../strings';

export const paywall: Strings['paywall'] = {
  title: 'Quakeglass Pro',
  tagline: '地球の動きを、まるごと。',
  activeTagline: 'サブスクリプションは有効です。',
  welcomeTitle: 'Proへようこそ',
  welcomeTagline: 'すべての機能が使えます。ありがとうございます。',
  feature: {
    longPeriod: {
      title: '1か月分を見渡す',
      message: '過去7日間や30日間の地震を、地球儀と一覧に表示できます。',
    },
    customRange: {
      title: '日付を自由に選ぶ',
      message: '過去の1日、1週間、1か月の地震を調べられます。',
    },
    lowMagnitude: {
      title: '下限を自由に決める',
      message: '絞り込みの下限を、M{{magnitude}}から{{step}}刻みで設定できます。',
    },
    regionFilter: {
      title: 'ひとつの地域に注目',
      message: '地球儀と一覧を、国や地震帯で絞り込めます。',
    },
    search: { title: '地球全体を検索', message: '都市、地域、地震を名前で探せます。' },
    playback: {
      title: '時間の流れを見る',
      message: '1日、1か月、100年分の地震を地球儀で再生できます。',
    },
    sequenceReplay: {
      title: '余震を再生',
      message: '地震活動が広がる様子を、ひとつずつ追えます。',
    },
    tilt: { title: '地球儀を傾ける', message: '視点を下げて、山脈や海溝を見渡せます。' },
    depthView: {
      title: '地下を見る',
      message: '震源を実際の深さで表示し、沈み込むプレートをたどれます。',
    },
    history: {
      title: '過去の地震と比べる',
      message: '1900年以降に付近で記録された大きな地震と比べられます。',
    },
    placeHistory: {
      title: 'その土地の過去を知る',
      message: '1か月分の地震と、1900年以降の付近の大きな地震を見られます。',
    },
    townPage: {
      title: 'どの都市も調べられる',
      message: '検索した都市の周辺について、最近と過去の地震を見られます。',
    },
    trends: {
      title: 'この1か月は普段と違う？',
      message: '最近の地震回数を、通常の範囲と比べられます。',
    },
    export: {
      title: 'データを書き出す',
      message: '一覧や傾向を、表計算ソフト用のCSVファイルに書き出せます。',
    },
    moreRules: {
      title: 'もっと多くの地点を見守る',
      message: '自宅、家族、大地震など、アラートを10件まで設定できます。',
    },
    lowAlertMagnitude: {
      title: '小さな地震も通知',
      message: 'M{{magnitude}}以上の任意の規模でアラートを設定できます。',
    },
    feltAlerts: {
      title: '弱い揺れも通知',
      message: '現在地で弱い揺れがあったと推定されるときも、アラートが届きます。',
    },
    noAds: {
      title: '地球だけに集中',
      message: '広告がなくなり、地震情報が1分ごとに更新されます。',
    },
  },
  benefit: {
    playback: '1日、1か月、100年分を再生',
    depth: '地球儀を傾け、地下を見る',
    history: 'どの都市も、1900年からの記録つき',
    trends: '傾向の表示とCSV書き出し',
    filters: 'すべての絞り込みと検索',
    alerts: 'アラート10件、弱い揺れも通知',
    noAds: '広告なし、高頻度の更新、ガラス調デザイン',
  },
  plansLabel: 'プラン',
  loadingPlans: '価格を読み込み中',
  saving: '{{percent, number}}%お得',
  pricePerMonth: '月あたり{{price}}',
  billedMonthly: '毎月のお支払い',
  plan: {
    yearly: {
      name: '年額',
      subscribe: '年額{{price}}で登録',
      renewal: 'ストアで解約するまで毎年自動更新されます。',
    },
    monthly: {
      name: '月額',
      subscribe: '月額{{price}}で登録',
      renewal: 'ストアで解約するまで毎月自動更新されます。',
    },
  },
  purchasing: 'ストアの応答待ち',
  restore: '購入を復元',
  restoring: '復元中…',
  terms: '利用規約',
  privacy: 'プライバシー',
  notice: {
    unreachable: {
      title: 'ストアに接続できません',
      message: '接続と、ストアのアカウントにログインしているかを確認してください。',
    },
    pending: { title: '承認待ち', message: '支払いが承認されると、自動的にProが有効になります。' },
    canceled: { title: '購入をキャンセルしました', message: '料金は発生していません。' },
    refused: {
      title: 'ストアで購入が承認されませんでした',
      message: 'ストアのアカウントの支払い方法を確認して、もう一度お試しください。',
    },
    nothingToRestore: {
      title: '復元できる購入がありません',
      message: 'このストアのアカウントに有効なサブスクリプションはありません。',
    },
    expired: {
      title: 'サブスクリプションが終了しました',
      message: '絞り込み条件とアラートは残っています。再登録するとまた使えます。',
    },
    unverified: {
      title: 'Proは一時停止中です',
      message:
        'ストアで7日間確認できていません。インターネットに接続して「購入を復元」をタップしてください。',
    },
  },
  status: {
    plan: 'プラン',
    paidUntil: '有効期限',
    lastVerified: 'ストアでの確認',
    manage: '管理・解約',
    done: '完了',
  },
  houseAd: { badge: '広告', message: '広告なしで30日分を再生', action: 'Proを見る' },
};
