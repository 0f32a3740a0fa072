package domain

import (
	"fmt"
	"net/mail"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/net/idna"
)

var passwordLimits = fmt.Sprintf("at least %d characters and at most %d bytes", PasswordMinLength, PasswordMaxBytes)

// Principal is the member and the session that a token names.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	ExpiresAt time.Time
}

// NormalizeEmail returns the form in which an address is stored and compared. It removes the
// invisible format characters, such as direction marks, that an address can carry when it is pasted.
func NormalizeEmail(email string) string {
	return TrimText(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, email))
}

// CleanEmail normalizes value and checks that it is a bare address at a domain name.
func (f FieldErrors) CleanEmail(path string, value *string) {
	*value = NormalizeEmail(*value)
	f.CleanText(path, value, 1, EmailMaxLength)
	address, err := mail.ParseAddress(*value)
	if err != nil || address.Address != *value || !isDomainName(getEmailHost(*value)) {
		f.Add(path, FieldErrorCodeInvalid)
	}
}

// CheckPassword checks a new password. Passwords are not trimmed. The upper limit is bcrypt's.
func (f FieldErrors) CheckPassword(path, password string) {
	switch {
	case password == "":
		f.Add(path, FieldErrorCodeRequired)
	case utf8.RuneCountInString(password) < PasswordMinLength:
		f.Add(path, FieldErrorCodeTooShort)
	case len(password) > PasswordMaxBytes:
		f.Add(path, FieldErrorCodeTooLong)
	}
}

func isDomainName(host string) bool {
	_, err := idna.Lookup.ToASCII(host)
	return err == nil && strings.Contains(host, ".")
}

func getEmailHost(email string) string {
	return email[strings.LastIndex(email, "@")+1:]
}

// Normalize cleans and validates the input.
func (in *SignUpInput) Normalize() error {
	fields := FieldErrors{}
	fields.CleanEmail("email", &in.Email)
	fields.CheckPassword("password", in.Password)
	if in.Language == nil {
		in.Language = new(LanguageEn)
	}
	return fields.Err()
}

// Normalize validates the input.
func (in *PasswordChange) Normalize() error {
	fields := FieldErrors{}
	fields.CheckPassword("newPassword", in.NewPassword)
	return fields.Err()
}

// Normalize cleans and validates the input.
func (in *DeviceTokenInput) Normalize() error {
	fields := FieldErrors{}
	fields.CleanText("pushToken", &in.PushToken, 1, PushTokenMaxLength)
	return fields.Err()
}
