export const signIn = {
  appName: 'Meguri',
  tagline:
    'The whole catalog, your checklist and the hall map. No signal needed.',
  button: 'Sign in with web catalog',
  notice: '$t(common.disclaimer) A paid catalog membership is needed.',
  failed: 'Sign-in did not finish. Please try again.',
  expiredTitle: 'Sign in again',
  expiredMessage:
    'Your sign-in has expired. Your checklist and downloads are still on this phone.',
  lapsedMessage:
    'Downloads, import and export need a paid membership. Everything on this phone keeps working.',
  openAccountPage: 'Open account page',
  couldNotOpenPage: 'Could not open the page',
  notNow: 'Not now',
};

/** Keyed by FailureReason. */
export const failures = {
  offline: '$t(common.noConnection)',
  invalidReply:
    'The network sent an unexpected reply. This Wi-Fi may need a login.',
  unauthorized: 'Sign in again to continue',
  membershipRequired: 'A paid catalog membership is required',
  notFound: 'The web catalog no longer has this edition',
  preconditionFailed: 'The web catalog has just changed. Please try again.',
  serverError: 'The web catalog is not responding. Try again later.',
  storage: '$t(common.couldNotSave)',
};
