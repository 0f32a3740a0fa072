package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"roundmate/server/internal/domain"
)

// ListSuggestions returns the first page of GET /discover.
func (m *Member) ListSuggestions() []domain.Suggestion {
	m.server.t.Helper()
	return Decode[domain.SuggestionPage](m.Get("/discover"), http.StatusOK).Suggestions
}

// ListSuggestedIDs returns the profile ids of the first page of GET /discover.
func (m *Member) ListSuggestedIDs() []uuid.UUID {
	m.server.t.Helper()
	return ListProfileIDs(m.ListSuggestions())
}

// SetFilter sends PUT /filters, and returns the stored filter.
func (m *Member) SetFilter(filter domain.FilterInput) domain.Filter {
	m.server.t.Helper()
	return Decode[domain.Filter](m.Put("/filters", filter), http.StatusOK)
}

// EditProfile sends PUT /profile with the member's profile, changed by change.
func (m *Member) EditProfile(change func(*domain.ProfileInput)) {
	m.server.t.Helper()
	change(&m.Profile)
	m.Put("/profile", m.Profile).RequireStatus(http.StatusOK)
}

// ListProfileIDs returns the profile ids of suggestions, in order.
func ListProfileIDs(suggestions []domain.Suggestion) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, suggestion := range suggestions {
		ids = append(ids, suggestion.Profile.ID)
	}
	return ids
}
