package notice

var english = Texts{
	newMatch:   "New match with %s",
	newMessage: "New message from %s",

	activitySubject: "Someone is waiting for you on Roundmate",
	activityBody: `Here's what you haven't seen yet:

%s

Open Roundmate to reply.

You can turn these e-mails off in the app, under Me, with the Notifications switch.
`,

	passwordResetSubject: "Reset your Roundmate password",
	passwordResetBody: `Enter this code in Roundmate to choose a new password:

%s

It works once, within the next %d minutes. Don't share it with anyone.

If you didn't ask for it, you can ignore this e-mail. Your password stays the same.
`,

	emailVerificationSubject: "Verify your e-mail address for Roundmate",
	emailVerificationBody: `Enter this code in Roundmate to verify your e-mail address:

%s

It works once, within the next %d minutes. Don't share it with anyone.

If you didn't ask for it, you can ignore this e-mail.
`,
}
