package domain_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/domain"
)

func TestCleanEmail(t *testing.T) {
	for email, expected := range map[string]domain.FieldErrorCode{
		"ada+round@mail.voltaic.io":              "",
		"o'brien@voltaic.io":                     "",
		" ":                                      "required",
		"ada@voltaic":                            "invalid",
		"ada@@voltaic.io":                        "invalid",
		"ada lovelace@voltaic.io":                "invalid",
		"Ada <ada@voltaic.io>":                   "invalid",
		"ada@voltaic.io\r\nBcc: eve@example.com": "invalid",
		"ada@[192.0.2.1]":                        "invalid",
		strings.Repeat("a", 244) + "@voltaic.io": "too_long",
	} {
		fields := domain.FieldErrors{}
		fields.CleanEmail("email", new(email))
		assert.Equal(t, expected, fields["email"], email)
	}
}

func TestNormalizeEmailRemovesInvisibleCharacters(t *testing.T) {
	assert.Equal(t, "ada@voltaic.io", domain.NormalizeEmail("\u202A Ada\u200B@voltaic.io\u202C"))
}

func TestCheckPassword(t *testing.T) {
	for password, expected := range map[string]domain.FieldErrorCode{
		"":                      "required",
		strings.Repeat("ü", 7):  "too_short",
		strings.Repeat("ü", 8):  "",
		strings.Repeat("ü", 36): "",
		strings.Repeat("p", 73): "too_long",
	} {
		fields := domain.FieldErrors{}
		fields.CheckPassword("password", password)
		assert.Equal(t, expected, fields["password"], password)
	}
}
