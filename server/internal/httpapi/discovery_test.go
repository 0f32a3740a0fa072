package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestBothSidesSeeTheSameScoreBreakdown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	server.NewCommunity("A", "ALPHA1", startup, investor)
	investor.Put("/filters", map[string]any{"keyword": "volt", "radiusKm": 50, "stages": []string{"seed"}, "cooperationModel": "pilot"}).RequireStatus(200)
	for _, viewer := range []*apitest.Member{startup, investor} {
		page := apitest.Decode[domain.SuggestionPage](viewer.Get("/discover"), http.StatusOK)
		require.Len(t, page.Suggestions, 1)
		assert.Equal(t, 85, page.Suggestions[0].Score)
	}
}
