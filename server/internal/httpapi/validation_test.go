package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestEveryBodyTextRejectsNullCharacter(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()

	for _, operation := range apitest.ListOperations(t) {
		body, textPaths := operation.BuildBody("a\x00b", uuid.New())
		if len(textPaths) == 0 {
			continue
		}
		fields := apitest.Decode[struct{ Fields domain.FieldErrors }](member.Send(operation.Method, operation.Path, body), http.StatusBadRequest).Fields
		for _, path := range textPaths {
			assert.Equal(t, domain.FieldErrorCodeInvalidCharacter, fields[path], "%s of %s", path, operation.ID)
		}
	}
}

func TestQueryTextRejectsNullCharacterAndInvalidUTF8(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()

	member.Get("/matches?partnerName=a%00").RequireFields(domain.FieldErrors{"partnerName": "invalid_character"})
	member.Get("/matches?partnerName=%FF").RequireFields(domain.FieldErrors{"partnerName": "invalid_character"})
}

func TestInvalidLimitIsFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()

	member.Get("/matches?limit=0").RequireFields(domain.FieldErrors{"limit": "out_of_range"})
	member.Get("/matches?limit=101").RequireFields(domain.FieldErrors{"limit": "out_of_range"})
	member.Get("/matches?limit=ten").RequireFields(domain.FieldErrors{"limit": "invalid"})
	member.Get("/matches?limit=").RequireStatus(http.StatusBadRequest)
	member.Get("/matches?limit=1&limit=500").RequireStatus(http.StatusBadRequest)
}

func TestMalformedIDInBodyIsFieldError(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewStartup().Post("/swipes", map[string]string{"toId": "42", "decision": "maybe"}).
		RequireFields(domain.FieldErrors{"toId": "invalid", "decision": "invalid"})
}

func TestMalformedPathIsNotFound(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewStartup()

	for _, path := range []string{"/unknown", "/media/42", "/matches/%00", "/matches/%FF", "/matches/"} {
		member.Get(path).RequireError(http.StatusNotFound, domain.ErrorCodeNotFound)
	}
}

func TestBodyThatIsNoJSONObjectIsRejected(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()

	for _, body := range []string{"", "null", "[]", `{"language":`, "{} {}"} {
		member.SendBytes(http.MethodPatch, "/account", "application/json", []byte(body)).
			RequireError(http.StatusBadRequest, domain.ErrorCodeValidationFailed)
	}
}

// putEditedProfile sends the member's profile with one replacement in its JSON text.
func putEditedProfile(t *testing.T, member *apitest.Member, original, replacement string) *apitest.Response {
	t.Helper()
	body, err := json.Marshal(member.Profile)
	require.NoError(t, err)
	require.Contains(t, string(body), original)
	return member.SendBytes(http.MethodPut, "/profile", "application/json", []byte(strings.Replace(string(body), original, replacement, 1)))
}

func TestBodyWithInvalidUTF8IsRejected(t *testing.T) {
	t.Parallel()

	putEditedProfile(t, apitest.NewServer(t).NewStartup(), "Berlin", "K\xF6ln").
		RequireError(http.StatusBadRequest, domain.ErrorCodeValidationFailed)
}

func TestFieldNameInOtherLetterCaseDoesNotBypassSchema(t *testing.T) {
	t.Parallel()

	response := putEditedProfile(t, apitest.NewServer(t).NewStartup(), `"stage":"seed"`, `"stage":"seed","STAGE":"unknown"`)

	assert.Equal(t, domain.StageSeed, apitest.Decode[domain.OwnProfile](response, http.StatusOK).Startup.Stage)
}

func TestUnknownFieldIsIgnored(t *testing.T) {
	t.Parallel()

	putEditedProfile(t, apitest.NewServer(t).NewStartup(), "{", `{"unknown":["\u0000"],`).RequireStatus(http.StatusOK)
}

func TestNullOptionalFieldCountsAsOmitted(t *testing.T) {
	t.Parallel()

	putEditedProfile(t, apitest.NewServer(t).NewInvestor(), `"investor":{`, `"startup":null,"investor":{"thesis":null,`).
		RequireStatus(http.StatusOK)
}

func TestNullRequiredFieldIsFieldError(t *testing.T) {
	t.Parallel()

	putEditedProfile(t, apitest.NewServer(t).NewStartup(), "1500000", "null").
		RequireFields(domain.FieldErrors{"startup.fundingSoughtEur": "required"})
}

func TestOversizedListHasOneError(t *testing.T) {
	t.Parallel()

	putEditedProfile(t, apitest.NewServer(t).NewStartup(), `"founders":[`, `"founders":[`+strings.Repeat("{},", 30_000)).
		RequireFields(domain.FieldErrors{"startup.founders": "too_many"})
}

func TestAmountMayHaveExponent(t *testing.T) {
	t.Parallel()

	response := putEditedProfile(t, apitest.NewServer(t).NewStartup(), "1500000", "2.5e6")

	assert.EqualValues(t, 2_500_000, apitest.Decode[domain.OwnProfile](response, http.StatusOK).Startup.FundingSoughtEur)
}

func TestAmountBeyondInt64IsFieldError(t *testing.T) {
	t.Parallel()

	putEditedProfile(t, apitest.NewServer(t).NewStartup(), "1500000", "1e30").
		RequireFields(domain.FieldErrors{"startup.fundingSoughtEur": "invalid"})
}

func TestOversizedJSONBodyIsRejected(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewAccount().Post("/communities/join", domain.CodeInput{Code: strings.Repeat("A", 130<<10)}).
		RequireError(http.StatusRequestEntityTooLarge, domain.ErrorCodePayloadTooLarge)
}
