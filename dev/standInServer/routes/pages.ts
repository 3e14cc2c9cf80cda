export type Language = 'en' | 'ja';

const STRINGS = {
  en: {
    signIn: 'Sign in',
    email: 'Email',
    password: 'Password',
    wrongPassword: 'The email or password is incorrect.',
    account: 'Account',
    noAccountPage:
      'The stand-in server has no account settings. Use the real server for them.',
  },
  ja: {
    signIn: 'ログイン',
    email: 'メールアドレス',
    password: 'パスワード',
    wrongPassword: 'メールアドレスまたはパスワードが違います。',
    account: 'アカウント',
    noAccountPage:
      '代替サーバーにアカウント設定はありません。本来のサーバーをお使いください。',
  },
};

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 24rem; margin: 2rem auto; padding: 0 1rem; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin: 4px 0 16px;
    padding: 0 12px; border: 1px solid #b9b3a3; border-radius: 12px; font: inherit; }
  button { border: 0; background: #1e7a3c; color: #fff; font-weight: bold; }
  [role='alert'] { color: light-dark(#c22f20, #ff8a7a); }`;

/** The form posts to the page's own address, so no request value is written into the HTML. */
export function renderSignInPage(
  language: Language,
  hasFailed = false,
): string {
  const strings = STRINGS[language];
  return renderPage(
    language,
    strings.signIn,
    `${hasFailed ? `<p role="alert">${strings.wrongPassword}</p>` : ''}
    <form method="post">
      <label>${strings.email}<input name="email" type="email" autocomplete="username" required></label>
      <label>${strings.password}<input name="password" type="password" autocomplete="current-password" required></label>
      <button>${strings.signIn}</button>
    </form>`,
  );
}

export function renderAccountPage(language: Language): string {
  const { account, noAccountPage } = STRINGS[language];
  return renderPage(language, account, `<p>${noAccountPage}</p>`);
}

function renderPage(
  language: Language,
  title: string,
  content: string,
): string {
  return `<!doctype html>
    <html lang="${language}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLE}</style>
    <h1>${title}</h1>
    ${content}
    </html>`;
}
