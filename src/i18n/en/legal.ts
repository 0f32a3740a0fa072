// The privacy notice describes what the server stores. Update it with the migrations and jobs.
export const legal = {
  summaryTitle: 'In short',
  operatorTitle: 'Operator',
  contactSupport: 'Contact support',
  noMailApp: 'No mail app is set up. Write to {{supportEmail}}.',
  terms: {
    title: 'Terms of use',
    summary:
      'Roundmate is free. Be who you say you are, and treat others professionally. We have zero tolerance for abusive content and abusive members.',
    sections: [
      {
        heading: 'The service',
        paragraphs: [
          '{{operatorName}} (“we”) runs Roundmate, where startups, investors and corporates find each other and chat. By creating an account you agree to these terms.',
          'There are no fees, purchases or commissions.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be at least 18 years old, use Roundmate for your work, and be allowed to speak for the organisation in your profile. Keep your profile accurate and your password to yourself.',
        ],
      },
      {
        heading: 'Zero tolerance for abuse',
        paragraphs: [
          'We do not tolerate objectionable content or abusive members. That includes harassment, threats, hate, sexual or violent content, fraud, impersonation, spam, and anything illegal or in breach of someone else’s rights.',
          'You must not collect other members’ data, use the service by automated means or interfere with it.',
        ],
      },
      {
        heading: 'Reporting and blocking',
        paragraphs: [
          'You can report or block a member from their profile or your chat. Either one hides you from each other at once and for good.',
          'We review reports within 24 hours, remove content that breaks these terms and suspend the account behind it. If you think that we got it wrong, write to {{supportEmail}}.',
        ],
      },
      {
        heading: 'Your content',
        paragraphs: [
          'Your texts and images remain yours. You allow us to store them, resize them and show them to other members as the service requires. Upload only what you have the right to use, and name founders only with their consent.',
        ],
      },
      {
        heading: 'No advice and no guarantee',
        paragraphs: [
          'We give no investment advice and are no party to any deal. The fit score only compares what two profiles state, and we do not check those statements.',
          '“Verified” means only that a member has received e-mail at the domain shown. Do your own checks before you share anything confidential or send money.',
        ],
      },
      {
        heading: 'Availability and liability',
        paragraphs: [
          'We cannot promise that the service is always available. We are liable for intent, gross negligence, harm to life, body or health, and wherever the law does not allow a limit, but not otherwise.',
        ],
      },
      {
        heading: 'Ending and changes',
        paragraphs: [
          'You can delete your account at any time on the Me tab. We announce material changes to these terms before they apply.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    summary:
      'We store what it takes to suggest profiles and deliver your messages. There are no ads and no tracking, and we sell no data. Your exact location never leaves your phone.',
    sections: [
      {
        heading: 'Who is responsible',
        paragraphs: [
          '{{operatorName}} is the controller of your data. You can reach us at {{supportEmail}} or at the address below.',
        ],
      },
      {
        heading: 'What we store',
        paragraphs: [
          'Account: your e-mail address and whether it is verified, a hash of your password, your language and notification setting, your sessions, and a push token for each device that has one.',
          'Profile: everything that you enter, including founders’ names and bios, and your images. We remove metadata, such as where a photo was taken, on upload.',
          'Location: the city that you choose and the coordinates of its centre. If you let the app locate you, it finds the nearest city on your phone and sends only that.',
          'Activity: your filters, likes and passes, matches, messages and how far you have read them, communities, the times of wrong community codes, and your blocks and reports.',
          'Technical data: a log of requests with your account id and without message text, and short-lived counters per IP address and account that limit abuse.',
        ],
      },
      {
        heading: 'Why we use it',
        paragraphs: [
          'We use your account, profile and activity to provide the service (Art. 6(1)(b) GDPR). Suggestions are ordered by a score from industries, stage, amount, shared communities and cooperation models. Each profile shows how its score comes about.',
          'We use reports, technical data and crash reports in our legitimate interest in a safe and working service (Art. 6(1)(f) GDPR).',
        ],
      },
      {
        heading: 'What other members see',
        paragraphs: [
          'Startups see investors and corporates, and the other way round. They see your profile, your city, the distance in whole kilometres, the communities that you share, and your like. They never see your e-mail address or your passes. Anyone who has the link to one of your images can open it.',
          'Your matches see your messages and whether you have read theirs, and still see your profile while it is paused. Messages are not end-to-end encrypted, and we may read a chat to review a report.',
        ],
      },
      {
        heading: 'Who else receives data',
        paragraphs: [
          'Our hosting and e-mail providers process data on our behalf. Push notifications pass through Apple or Google and name the other member, but hold no message text.',
          'When the app fails, it may send a report to Google’s Firebase Crashlytics, which can process it in the USA. The report holds the error, details of your device and app, an installation id and your account id.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'We keep your data until you change it or delete your account. A session ends after 180 days without use, and an e-mailed code expires after 15 minutes. An upload that your profile does not use is removed after 30 days.',
          'Deleting your account erases your e-mail address, password, profile, images, swipes, filters, memberships and push tokens. Backups hold them until they are replaced.',
          'Messages, reports and blocks remain, tied to an account id without a name. Your matches can still read your chats, and the messages of an ended match stay stored so that we can review reports.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app stores your session in the phone’s secure storage, and keeps recent cards, matches, messages, drafts and unsent changes so that it works offline. Logging out erases them.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'You can edit your profile, turn off notifications and delete your account on the Me tab. You also have the right to access, correct, erase, restrict and receive a copy of your data, and to object to its use: write to {{supportEmail}}. You can complain to a data protection authority.',
        ],
      },
    ],
  },
};
