package notice

var german = Texts{
	newMatch:   "Neues Match mit %s",
	newMessage: "Neue Nachricht von %s",

	activitySubject: "Auf Roundmate wartet jemand auf dich",
	activityBody: `Das hast du noch nicht gesehen:

%s

Öffne Roundmate, um zu antworten.

Du kannst diese E-Mails in der App abschalten, unter „Ich“ mit dem Schalter „Mitteilungen“.
`,

	passwordResetSubject: "Setze dein Roundmate-Passwort zurück",
	passwordResetBody: `Gib diesen Code in Roundmate ein, um ein neues Passwort zu wählen:

%s

Er gilt einmal, in den nächsten %d Minuten. Gib ihn an niemanden weiter.

Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren. Dein Passwort bleibt unverändert.
`,

	emailVerificationSubject: "Bestätige deine E-Mail-Adresse für Roundmate",
	emailVerificationBody: `Gib diesen Code in Roundmate ein, um deine E-Mail-Adresse zu bestätigen:

%s

Er gilt einmal, in den nächsten %d Minuten. Gib ihn an niemanden weiter.

Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.
`,
}
