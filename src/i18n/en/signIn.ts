export const signIn = {
  modeLabel: 'Account',
  modes: {
    signIn: {
      title: 'Sign in',
      description: 'Sign in to save, restore and sync your metrics.',
      submit: 'Sign in',
      link: 'Forgot password?',
    },
    createAccount: {
      title: 'Create account',
      description:
        'An account is only for your backup. Your email is used to sign in and to reset your password.',
      submit: 'Create account',
    },
    requestReset: {
      title: 'Forgot password',
      description: 'Enter your account’s email to get a code for choosing a new password.',
      submit: 'Send code',
      link: 'Back to sign in',
    },
    confirmReset: {
      title: 'Reset password',
      description:
        'If {{email}} has an account, a code is on its way there. It works for 15 minutes.',
      submit: 'Change password',
      link: 'Get a new code',
    },
  },
  email: 'Email',
  newPassword: 'New password',
  newPasswordHint: 'At least {{minLength}} characters',
  resetCode: 'Code from the email',
  serverUrl: 'Server address',
  offline: 'You’re offline. Connect to the internet to continue.',
  errors: {
    unreachable: 'Couldn’t reach the server. Check its address and your connection.',
    email: 'Enter an email address, such as name@example.com',
    newPassword: 'Use at least {{minLength}} characters',
    resetCode: 'Enter the 8 digits from the email',
    serverUrl: 'Enter an https address, such as https://backup.example.com',
  },
};
