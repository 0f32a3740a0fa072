export const safety = {
  unmatch: {
    action: 'Unmatch',
    description: 'End this match and its chat',
    title: 'Unmatch {{name}}?',
    message:
      "The chat disappears for both of you, and you won't be suggested to each other again. This can't be undone.",
    done: 'You unmatched {{name}}.',
  },
  block: {
    action: 'Block',
    description: "Stop seeing each other's profile",
    title: 'Block {{name}}?',
    message:
      "You won't see or hear from each other again, and any match ends. We don't tell them that you blocked them. This can't be undone.",
    done: '{{name}} is blocked.',
  },
  report: {
    action: 'Report',
    description: 'Tell us about spam, a fake or abuse',
    title: 'Report this profile',
    message:
      "We review every report and don't say who made it. You won't see each other again, and any match ends.",
    reason: 'Reason',
    reasonRequired: 'Choose a reason.',
    note: 'Note',
    notePlaceholder: 'What happened?',
    submit: 'Send report',
    done: 'Thank you. {{name}} is reported and hidden.',
  },
  reasons: {
    spam: { label: 'Spam', description: 'Advertising or mass messages' },
    fake: { label: 'Fake profile', description: 'Impersonation, false claims or a scam' },
    abusive: { label: 'Abusive', description: 'Harassment, hate or offensive content' },
    other: { label: 'Something else', description: 'Tell us more in the note' },
  },
};
