export const auth = {
  signUp: 'Sign up',
  logIn: 'Log in',
  email: 'E-mail',
  emailPlaceholder: 'name@company.com',
  password: 'Password',
  sessionExpired: 'Your session has ended. Log in again to continue where you left off.',
  welcome: {
    title: "Meet who's in\nyour *next round*",
    message:
      'Match and talk with startups, investors and corporates. No applications. Always free.',
    ticket: 'Ticket {{amount}}',
  },
  signUpScreen: {
    title: 'Create *your account*',
    message: 'Three short steps later, your profile is live.',
    emailHint: 'Other members never see it. With a work address you can verify your company.',
    submit: 'Create account',
    consent: 'By creating an account you accept the terms. The privacy notice says what we store.',
    terms: 'Terms',
    privacy: 'Privacy notice',
    hasAccount: 'I already have an account',
  },
  logInScreen: {
    title: 'Welcome *back*',
    message: 'Log in to see your matches and new suggestions.',
    forgotPassword: 'Forgot your password?',
    hasNoAccount: 'Create an account',
  },
  reset: {
    requestTitle: 'Reset *your password*',
    requestMessage: "Enter your e-mail address and we'll send you a code.",
    confirmTitle: 'Check *your inbox*',
    confirmMessage: 'If {{email}} has an account, a code is on its way.',
    newPassword: 'New password',
    submit: 'Save and log in',
  },
};
