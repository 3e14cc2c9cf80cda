import type * as english from '../en/session';
import type { Translation } from '../translation';

export const signIn: Translation<typeof english.signIn> = {
  appName: 'Meguri',
  tagline: 'カタログもリストも配置図も、\n圏外でも使えます。',
  button: 'Webカタログでログイン',
  notice:
    '$t(common.disclaimer)ご利用にはWebカタログの有料会員登録が必要です。',
  failed: 'ログインを完了できませんでした。もう一度お試しください。',
  expiredTitle: 'もう一度ログイン',
  expiredMessage:
    'ログインの有効期限が切れました。チェックリストとダウンロード済みのデータは端末に残っています。',
  lapsedMessage:
    'ダウンロードとインポート・エクスポートは有料会員向けの機能です。端末にあるデータはそのまま使えます。',
  openAccountPage: 'アカウントページを開く',
  couldNotOpenPage: 'ページを開けませんでした',
  notNow: 'あとで',
};

export const failures: Translation<typeof english.failures> = {
  offline: '$t(common.noConnection)',
  invalidReply:
    '想定外の応答がありました。Wi-Fiへのログインが必要かもしれません。',
  unauthorized: '再ログインが必要です',
  membershipRequired: 'Webカタログの有料会員登録が必要です',
  notFound: 'この開催回はWebカタログでの公開が終了しました',
  preconditionFailed: 'Webカタログが更新されました。もう一度お試しください。',
  serverError: 'Webカタログが応答しません。時間をおいてお試しください。',
  storage: '$t(common.couldNotSave)',
};
