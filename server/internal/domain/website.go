package domain

import (
	_ "embed"
	"net"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/idna"
	"golang.org/x/net/publicsuffix"
)

//go:embed mail_providers.gen.txt
var mailProviderFile string

// mailProviders is sorted. The first line of the file is a comment.
var mailProviders = strings.Split(strings.TrimSpace(mailProviderFile), "\n")[1:]

var originPattern = regexp.MustCompile(`^[A-Za-z]+://[^/?#]*`)

// cleanWebsite turns a typed address into an http or https URL with a lower-case host.
func (f FieldErrors) cleanWebsite(path string, value **string) {
	f.CleanOptionalLine(path, value, WebsiteMaxLength)
	if *value == nil {
		return
	}
	address := **value
	if !originPattern.MatchString(address) {
		address = "https://" + address
	}
	website, err := url.Parse(address)
	// User information is rejected because it disguises the host: https://bank.example@other.example.
	if err != nil || (website.Scheme != "https" && website.Scheme != "http") || website.User != nil ||
		strings.Contains(address, " ") || findRegistrableDomain(website.Hostname()) == "" {
		f.Add(path, FieldErrorCodeInvalid)
		return
	}
	// URL.String would percent-encode an internationalized host.
	origin := originPattern.FindString(address)
	**value = strings.ToLower(website.Scheme+"://"+website.Host) + address[len(origin):]
	f.CleanText(path, *value, 1, WebsiteMaxLength)
}

// FindVerifiedDomain returns the registrable domain of website if verifiedEmail is at that domain
// and the domain is not a public mail provider. Otherwise it returns nil.
func FindVerifiedDomain(website, verifiedEmail string) *string {
	parsed, err := url.Parse(website)
	if err != nil {
		return nil
	}
	name := findRegistrableDomain(parsed.Hostname())
	emailHost := getEmailHost(verifiedEmail)
	if name == "" || name != findRegistrableDomain(emailHost) || isMailProvider(name) || isMailProvider(emailHost) {
		return nil
	}
	return &name
}

func isMailProvider(host string) bool {
	_, isListed := slices.BinarySearch(mailProviders, host)
	return isListed
}

// findRegistrableDomain returns the public suffix of host plus one label, or "" if there is none.
// The result is ASCII, so that a homograph of another domain is recognizable.
func findRegistrableDomain(host string) string {
	asciiHost, err := idna.Lookup.ToASCII(host)
	if err != nil || net.ParseIP(asciiHost) != nil {
		return ""
	}
	name, err := publicsuffix.EffectiveTLDPlusOne(asciiHost)
	if err != nil {
		return ""
	}
	return name
}
