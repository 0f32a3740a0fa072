export const auth = {
  signUp: 'Registrieren',
  logIn: 'Anmelden',
  email: 'E-Mail',
  emailPlaceholder: 'name@firma.de',
  password: 'Passwort',
  sessionExpired: 'Deine Sitzung ist abgelaufen. Melde dich erneut an, um weiterzumachen.',
  welcome: {
    title: 'Triff deine\n*nächste Runde*',
    message: 'Finde Startups, Investoren und Unternehmen. Ohne Bewerbung. Immer kostenlos.',
    ticket: 'Ticket {{amount}}',
  },
  signUpScreen: {
    title: 'Erstelle *dein Konto*',
    message: 'Drei kurze Schritte später ist dein Profil online.',
    emailHint: 'Andere sehen sie nie. Mit einer Firmenadresse kannst du dich verifizieren.',
    submit: 'Konto erstellen',
    consent:
      'Mit deinem Konto akzeptierst du die Nutzungsbedingungen. Was wir speichern, steht in den Datenschutzhinweisen.',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    hasAccount: 'Ich habe schon ein Konto',
  },
  logInScreen: {
    title: 'Willkommen *zurück*',
    message: 'Melde dich an, um deine Matches und neue Vorschläge zu sehen.',
    forgotPassword: 'Passwort vergessen?',
    hasNoAccount: 'Neues Konto erstellen',
  },
  reset: {
    requestTitle: 'Passwort *vergessen?*',
    requestMessage: 'Gib deine E-Mail-Adresse ein, und wir schicken dir einen Code.',
    confirmTitle: 'Sieh in *dein Postfach*',
    confirmMessage: 'Wenn es zu {{email}} ein Konto gibt, ist ein Code unterwegs.',
    newPassword: 'Neues Passwort',
    submit: 'Speichern und anmelden',
  },
};
