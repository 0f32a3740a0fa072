package domain_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/domain"
)

func TestWebsiteIsNormalized(t *testing.T) {
	for typed, expected := range map[string]string{
		"voltaic.io":                       "https://voltaic.io",
		" WWW.Voltaic.IO/Team?ref=App ":    "https://www.voltaic.io/Team?ref=App",
		"HTTP://voltaic.io:8080/":          "http://voltaic.io:8080/",
		"München-Labs.de/über":             "https://münchen-labs.de/über",
		"m%C3%BCnchen-labs.de/team":        "https://münchen-labs.de/team",
		"voltaic.io/?next=https://a.b.org": "https://voltaic.io/?next=https://a.b.org",
	} {
		input := buildStartupInput()
		input.Website = new(typed)
		assert.Empty(t, input.Clean(), typed)
		assert.Equal(t, expected, *input.Website)
	}
}

func TestInvalidWebsiteIsRejected(t *testing.T) {
	for _, typed := range []string{
		"voltaic", "my site.io", "javascript:alert(1)", "ftp://voltaic.io", "https://", "co.uk", "192.0.2.1",
		"ada@voltaic.io", "https://bank.com@voltaic.io", `https://bank.com\.voltaic.io`, "voltaic..io", "https:/voltaic.io",
	} {
		assert.Equal(t, domain.FieldErrors{"website": "invalid"}, cleanChangedInput(func(in *profileInput) { in.Website = new(typed) }), typed)
	}
}

func TestWebsiteLimitIncludesAddedScheme(t *testing.T) {
	fields := cleanChangedInput(func(in *profileInput) { in.Website = new("voltaic.io/" + strings.Repeat("a", 182)) })

	assert.Equal(t, domain.FieldErrors{"website": "too_long"}, fields)
}

func TestVerifiedDomainIsSharedRegistrableDomain(t *testing.T) {
	assert.Equal(t, new("voltaic.io"), domain.FindVerifiedDomain("https://www.voltaic.io/team", "ada@mail.voltaic.io"))
	assert.Equal(t, new("voltaic.co.uk"), domain.FindVerifiedDomain("https://voltaic.co.uk", "ada@voltaic.co.uk"))
	assert.Equal(t, new("xn--mnchen-labs-thb.de"), domain.FindVerifiedDomain("https://münchen-labs.de", "ada@xn--mnchen-labs-thb.de"))
}

func TestVerifiedDomainIsAbsentForOtherDomain(t *testing.T) {
	for website, email := range map[string]string{
		"https://voltaic.io":        "ada@notvoltaic.io",
		"https://voltaic.co.uk":     "ada@other.co.uk",
		"https://voltaic.github.io": "ada@other.github.io",
		"https://voltaic.io.a.org":  "ada@voltaic.io",
	} {
		assert.Nil(t, domain.FindVerifiedDomain(website, email), website)
	}
}

func TestVerifiedDomainIsNeverPublicMailProvider(t *testing.T) {
	for _, provider := range []string{"gmail.com", "gmx.de", "web.de", "proton.me", "yahoo.co.uk", "mailbox.org", "mailinator.com"} {
		assert.Nil(t, domain.FindVerifiedDomain("https://www."+provider, "ada@"+provider), provider)
	}
}
