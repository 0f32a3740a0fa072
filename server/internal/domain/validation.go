package domain

import (
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/language"
)

// FieldErrors collects the first error of each field path. Its Clean methods normalize a value in
// place and check it; its Check methods only check.
type FieldErrors map[string]FieldErrorCode

// NewFieldError returns the validation error of a single field.
func NewFieldError(path string, code FieldErrorCode) error {
	return FieldErrors{path: code}.Err()
}

// Add records code unless path already has an error.
func (f FieldErrors) Add(path string, code FieldErrorCode) {
	if _, exists := f[path]; !exists {
		f[path] = code
	}
}

// Err returns the validation error, or nil when no field is invalid.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	var descriptions []string
	for _, path := range slices.Sorted(maps.Keys(f)) {
		descriptions = append(descriptions, describeFieldError(path, f[path]))
	}
	return &CodedError{Code: ErrorCodeValidationFailed, Message: strings.Join(descriptions, "; "), Fields: f}
}

func describeFieldError(path string, code FieldErrorCode) string {
	description := path + ": " + string(code)
	if isPassword := path == "password" || path == "newPassword"; isPassword {
		return description + " (" + passwordLimits + ")"
	}
	return description
}

// CleanText trims value and checks its length in code points.
func (f FieldErrors) CleanText(path string, value *string, minLength, maxLength int) {
	*value = TrimText(*value)
	switch length := utf8.RuneCountInString(*value); {
	case !IsStorableText(*value):
		f.Add(path, FieldErrorCodeInvalidCharacter)
	case length == 0 && minLength > 0:
		f.Add(path, FieldErrorCodeRequired)
	case length < minLength:
		f.Add(path, FieldErrorCodeTooShort)
	case length > maxLength:
		f.Add(path, FieldErrorCodeTooLong)
	}
}

// CleanLine is CleanText for a single line: it replaces line breaks and other control characters
// with spaces.
func (f FieldErrors) CleanLine(path string, value *string, minLength, maxLength int) {
	*value = strings.Map(func(character rune) rune {
		if character != 0 && unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp) {
			return ' '
		}
		return character
	}, *value)
	f.CleanText(path, value, minLength, maxLength)
}

// CleanOptionalLine is CleanLine for a nullable field. A blank value becomes nil.
func (f FieldErrors) CleanOptionalLine(path string, value **string, maxLength int) {
	if *value == nil {
		return
	}
	f.CleanLine(path, *value, 0, maxLength)
	if **value == "" {
		*value = nil
	}
}

// CleanCountryCode checks that value is an ISO 3166-1 alpha-2 code. It upper-cases value and
// resolves an alias, such as UK for GB.
func (f FieldErrors) CleanCountryCode(path string, value *string) {
	*value = TrimText(*value)
	region, err := language.ParseRegion(*value)
	if err != nil || len(*value) != 2 || !region.IsCountry() {
		f.Add(path, FieldErrorCodeInvalid)
		return
	}
	*value = region.Canonicalize().String()
}

// CheckCount checks the length of a list.
func (f FieldErrors) CheckCount(path string, count, minCount, maxCount int) {
	switch {
	case count < minCount:
		f.Add(path, FieldErrorCodeTooFew)
	case count > maxCount:
		f.Add(path, FieldErrorCodeTooMany)
	}
}

// CheckAmount checks an amount in euros.
func (f FieldErrors) CheckAmount(path string, amountEur int64) {
	if amountEur < 0 || amountEur > AmountMaxEur {
		f.Add(path, FieldErrorCodeOutOfRange)
	}
}

// IsStorableText reports whether a PostgreSQL text column accepts value.
func IsStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// TrimText removes surrounding white space, including U+FEFF as JavaScript's trim does.
func TrimText(value string) string {
	return strings.TrimFunc(value, func(character rune) bool {
		return unicode.IsSpace(character) || character == '\uFEFF'
	})
}

// NormalizeCode upper-cases a community code or a mailed code, and removes spaces and hyphens.
func NormalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}

// Deduplicate returns the first occurrence of each value, in order. The result is never nil.
func Deduplicate[T comparable](values []T) []T {
	unique := []T{}
	isSeen := map[T]bool{}
	for _, value := range values {
		if !isSeen[value] {
			isSeen[value] = true
			unique = append(unique, value)
		}
	}
	return unique
}
