package httpapi_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/token"
)

var pathParameter = regexp.MustCompile(`\{\w+\}`)

func TestEveryNonPublicOperationRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member, suspended := s.NewStartup(), s.NewStartup()
	s.Exec("UPDATE accounts SET suspended_at = now() WHERE id = $1", suspended.ID)
	loggedOut := member.LogIn()
	logOut(s, loggedOut)
	wrongSignature, err := token.NewSigner("another secret").Sign(token.Access, domain.Principal{
		UserID: member.ID, SessionID: member.SessionID, ExpiresAt: s.Clock.Now().Add(s.Config.AccessTokenLifetime),
	})
	require.NoError(t, err)

	for _, operation := range apitest.ListOperations(t) {
		if operation.IsPublic {
			continue
		}
		body, _ := operation.BuildBody("text", member.ID)
		path := pathParameter.ReplaceAllString(operation.Path, member.ID.String())
		for name, accessToken := range map[string]string{
			"missing": "", "wrong signature": wrongSignature, "logged out": loggedOut.AccessToken, "suspended": suspended.AccessToken(),
		} {
			assert.Equal(t, http.StatusUnauthorized, s.WithToken(accessToken).Send(operation.Method, path, body).Status, "%s: %s", operation.ID, name)
		}
	}
}

// foreignRequest is a request that names a resource of another member.
type foreignRequest struct {
	id             string
	body           any
	expectedStatus int
}

// listForeignRequests creates the resources of another member, and returns for each operation that
// takes an id a request of outsider that names one.
func listForeignRequests(s *apitest.Server, outsider *apitest.Member) map[string]foreignRequest {
	owner, partner, passed, draft := s.NewStartup(), s.NewInvestor(), s.NewInvestor(), s.NewInvestor(asDraft)
	matchID := s.NewMatch(owner, partner)
	sendPass(owner, passed)
	community := s.NewCommunity("Alpha Batch", "ALPHA1", owner)
	image := owner.UploadImage()
	profile := outsider.BuildStartupInput()
	profile.LogoURL = &image.URL

	return map[string]foreignRequest{
		"createBlock":    {"", domain.BlockInput{TargetID: draft.ID}, http.StatusNotFound},
		"createReport":   {"", domain.ReportInput{TargetID: draft.ID, Reason: domain.ReportReasonSpam}, http.StatusNotFound},
		"createSwipe":    {"", domain.SwipeInput{ToID: draft.ID, Decision: domain.SwipeDecisionLike}, http.StatusNotFound},
		"deleteMedia":    {image.ID.String(), nil, http.StatusNotFound},
		"getMatch":       {matchID, nil, http.StatusNotFound},
		"getProfile":     {owner.ID.String(), nil, http.StatusNotFound},
		"leaveCommunity": {community.ID.String(), nil, http.StatusNotFound},
		"listMessages":   {matchID, nil, http.StatusNotFound},
		"markMatchSeen":  {matchID, nil, http.StatusNotFound},
		"putFilter":      {"", domain.FilterInput{CommunityID: &community.ID}, http.StatusBadRequest},
		"putProfile":     {"", profile, http.StatusBadRequest},
		"unmatch":        {matchID, nil, http.StatusNotFound},
		// The outsider has no such pass, and undoing is idempotent.
		"undoPass": {passed.ID.String(), nil, http.StatusNoContent},
	}
}

func TestEveryNonPublicOperationRefusesIDsOfAnotherMember(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	outsider := s.NewStartup()
	requests := listForeignRequests(s, outsider)
	storedBefore := s.DumpTables()

	for _, operation := range apitest.ListOperations(t) {
		request, isCovered := requests[operation.ID]
		if !isCovered {
			assert.True(t, operation.IsPublic || !takesID(operation), "add %s to listForeignRequests", operation.ID)
			continue
		}
		response := outsider.Send(operation.Method, pathParameter.ReplaceAllString(operation.Path, request.id), request.body)
		assert.Equal(t, request.expectedStatus, response.Status, operation.ID)
	}

	assert.Equal(t, storedBefore, s.DumpTables())
}

func takesID(operation apitest.Operation) bool {
	id := uuid.New()
	body, _ := operation.BuildBody("text", id)
	return pathParameter.MatchString(operation.Path) || strings.Contains(fmt.Sprint(body), id.String())
}
