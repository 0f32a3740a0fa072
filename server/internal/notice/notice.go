// Package notice holds the texts of pushes and e-mails in every language of the app.
package notice

import (
	"fmt"
	"strings"
	"time"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/mail"
)

// Texts holds the format strings of one language.
type Texts struct {
	newMatch   string // partner name
	newMessage string // partner name

	activitySubject string
	activityBody    string // list of notices

	passwordResetSubject     string
	passwordResetBody        string // code, lifetime in minutes
	emailVerificationSubject string
	emailVerificationBody    string // code, lifetime in minutes
}

var textsByLanguage = map[domain.Language]Texts{domain.LanguageEn: english, domain.LanguageDe: german}

// GetTexts returns the texts of language.
func GetTexts(language domain.Language) Texts {
	return textsByLanguage[language]
}

// FormatActivity returns the one-line notice of a new message or a new match.
func (t Texts) FormatActivity(isMessage bool, partnerName string) string {
	if isMessage {
		return fmt.Sprintf(t.newMessage, partnerName)
	}
	return fmt.Sprintf(t.newMatch, partnerName)
}

// BuildActivityMail returns the mail that lists notices from FormatActivity.
func (t Texts) BuildActivityMail(to string, notices []string) mail.Message {
	return mail.Message{To: to, Subject: t.activitySubject, Body: fmt.Sprintf(t.activityBody, "• "+strings.Join(notices, "\n• "))}
}

// BuildCodeMail returns the mail that carries a code.
func (t Texts) BuildCodeMail(to string, purpose domain.MailCodePurpose, code string, lifetime time.Duration) mail.Message {
	subject, body := t.emailVerificationSubject, t.emailVerificationBody
	if purpose == domain.MailCodePasswordReset {
		subject, body = t.passwordResetSubject, t.passwordResetBody
	}
	return mail.Message{To: to, Subject: subject, Body: fmt.Sprintf(body, code, int(lifetime.Minutes()))}
}
