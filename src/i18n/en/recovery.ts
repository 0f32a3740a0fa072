export const recovery = {
  title: 'Something went wrong.',
  message: "That's our fault, not yours. Your profile, matches and chats are safe.",
  support: 'If it keeps happening, write to {{supportEmail}}.',
};
