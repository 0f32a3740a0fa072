package app_test

import (
	"fmt"
	"net/http"
	"os"
	"reflect"
	"regexp"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/config"
	"roundmate/server/internal/domain"
)

func readDocument(t *testing.T, name string) string {
	t.Helper()
	content, err := os.ReadFile("../../../docs/" + name)
	require.NoError(t, err)
	return string(content)
}

// runOperatorSQL runs the statement under a heading of docs/operations.md and returns its rows.
func runOperatorSQL(t *testing.T, s *apitest.Server, heading string) []map[string]any {
	t.Helper()
	match := regexp.MustCompile("### " + heading + "\n[^#]*?```sql\n([^`]+)```").FindStringSubmatch(readDocument(t, "operations.md"))
	require.NotNil(t, match, "no SQL under the heading %q", heading)
	rows, _ := s.Pool.Query(t.Context(), match[1])
	result, err := pgx.CollectRows(rows, pgx.RowToMap)
	require.NoError(t, err)
	return result
}

// newExampleMember returns an investor with the address that the documented statements name.
func newExampleMember(s *apitest.Server) *apitest.Member {
	member := s.NewInvestor()
	member.Email = "reported@example.com"
	s.Exec("UPDATE accounts SET email = $1 WHERE id = $2", member.Email, member.ID)
	return member
}

func join(member *apitest.Member, code string) *apitest.Response {
	return member.Post("/communities/join", domain.CodeInput{Code: code})
}

func report(reporter, target *apitest.Member) {
	input := domain.ReportInput{TargetID: target.ID, Reason: domain.ReportReasonSpam, Note: new("Asks for a fee")}
	reporter.Post("/reports", input).RequireStatus(http.StatusCreated)
}

func TestEverySettingIsDocumented(t *testing.T) {
	t.Parallel()
	document := readDocument(t, "configuration.md")

	for field := range reflect.TypeFor[config.Config]().Fields() {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		assert.Contains(t, document, fmt.Sprintf("| `%s` ", variable))
	}
}

func TestOperatorCreatesCommunity(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	runOperatorSQL(t, s, "Create a community")

	assert.Equal(t, "Alpha Batch", apitest.Decode[domain.Community](join(s.NewStartup(), "alpha1 "), http.StatusOK).Name)
}

func TestOperatorClosesCommunityToNewMembersOnly(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	s.NewCommunity("Alpha Batch", "ALPHA1", member)

	runOperatorSQL(t, s, "Close a community")

	join(s.NewStartup(), "ALPHA1").RequireError(http.StatusLocked, domain.ErrorCodeCommunityClosed)
	assert.Len(t, apitest.Decode[domain.CommunityList](member.Get("/communities"), http.StatusOK).Communities, 1)
}

func TestOperatorReplacesLeakedCode(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewStartup()
	s.NewCommunity("Alpha Batch", "ALPHA1")

	rows := runOperatorSQL(t, s, "Replace a leaked code")

	require.Len(t, rows, 1)
	join(member, "ALPHA1").RequireError(http.StatusNotFound, domain.ErrorCodeCodeNotFound)
	join(member, rows[0]["code"].(string)).RequireStatus(http.StatusOK)
}

func TestOperatorReadsReports(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	reporter, reported := s.NewStartup(), newExampleMember(s)
	report(reporter, reported)

	rows := runOperatorSQL(t, s, "Read reports")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]any{"note": "Asks for a fee", "reported_email": reported.Email, "reporter_email": reporter.Email})
}

func TestOperatorReadsOnlyReportedChats(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	reporter, reported := s.NewStartup(), newExampleMember(s)
	socket := reported.OpenSocket()
	socket.SendMessage(s.NewMatch(reporter, reported), "Pay first")
	socket.SendMessage(s.NewMatch(s.NewStartup(), reported), "Unreported")
	report(reporter, reported)

	rows := runOperatorSQL(t, s, "Read a reported chat")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]any{"text": "Pay first", "is_from_reported": true})
}

func TestOperatorSuspendsAccount(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	viewer, reported := s.NewStartup(), newExampleMember(s)

	runOperatorSQL(t, s, "Suspend an account")

	reported.Get("/account").RequireStatus(http.StatusUnauthorized)
	assert.Empty(t, apitest.Decode[domain.SuggestionPage](viewer.Get("/discover"), http.StatusOK).Suggestions)
}

func TestOperatorLiftsSuspension(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	viewer, reported := s.NewStartup(), newExampleMember(s)
	runOperatorSQL(t, s, "Suspend an account")

	runOperatorSQL(t, s, "Lift a suspension")

	s.Anonymous().Post("/auth/login", domain.Credentials{Email: reported.Email, Password: apitest.Password}).RequireStatus(http.StatusOK)
	assert.Len(t, apitest.Decode[domain.SuggestionPage](viewer.Get("/discover"), http.StatusOK).Suggestions, 1)
}

func TestOperatorFindsOverdueJobs(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.Exec(`INSERT INTO outbox (kind, payload, run_at) VALUES
		('media.remove', '{}', now() - interval '1 hour'), ('media.remove', '{}', now() + interval '1 hour')`)

	rows := runOperatorSQL(t, s, "Find overdue jobs")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]any{"kind": "media.remove", "job_count": int64(1)})
}
