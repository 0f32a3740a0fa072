export const recovery = {
  title: 'Etwas ist schiefgegangen.',
  message: 'Das liegt an uns, nicht an dir. Dein Profil, deine Matches und Chats sind sicher.',
  support: 'Wenn es wieder passiert, schreib an {{supportEmail}}.',
};
