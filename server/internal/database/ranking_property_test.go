package database_test

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

// The default seed makes runs repeatable. -rapid.seed=0 -rapid.checks=5000 explores further.
func init() {
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		_ = flag.Set("rapid.seed", "1")
	}
}

func TestSuggestionsEqualThePlainFormula(t *testing.T) {
	t.Parallel()
	checkScenarios(t, func(t *rapid.T, server *apitest.Server, current scenario) {
		limit := rapid.IntRange(1, 12).Draw(t, "limit")

		actual := collectPages(t, limit, func(cursor *string) ([]domain.Suggestion, *string) {
			page, err := server.App.Service.ListSuggestions(t.Context(), current.Viewer.ID, limit, cursor)
			require.NoError(t, err)
			return page.Suggestions, page.NextCursor
		})

		require.Equal(t, current.listSuggestions(), actual)
	})
}

func TestInboundLikesEqualThePlainFormula(t *testing.T) {
	t.Parallel()
	checkScenarios(t, func(t *rapid.T, server *apitest.Server, current scenario) {
		limit := rapid.IntRange(1, 12).Draw(t, "limit")
		expected := current.listInboundLikes()

		actual := collectPages(t, limit, func(cursor *string) ([]domain.Suggestion, *string) {
			page, err := server.App.Service.ListInboundLikes(t.Context(), current.Viewer.ID, limit, cursor)
			require.NoError(t, err)
			require.Equal(t, len(expected), page.TotalCount)
			return page.Suggestions, page.NextCursor
		})

		require.Equal(t, expected, actual)
	})
}

// A small database would otherwise answer most requests with the same method.
func TestEveryRankingMethodEqualsThePlainFormula(t *testing.T) {
	t.Parallel()
	checkScenarios(t, func(t *rapid.T, server *apitest.Server, current scenario) {
		all := current.listSuggestions()
		limit := rapid.IntRange(1, 6).Draw(t, "limit")
		for offset := 0; offset <= len(all); offset += limit {
			start := rankedMember{Score: 101}
			if offset > 0 {
				start = all[offset-1]
			}
			expectedIDs := listIDs(all[offset:min(offset+limit, len(all))])
			for _, maxRoundCount := range []int{0, 2, 100} {
				actualIDs := queryIDs(t, server, `
					SELECT profile_id FROM rank_suggestions(
						$1, $2, ($3::integer, $4::timestamptz, $5::uuid), $6, max_scan_count => 0, max_round_count => $7
					)`, current.Viewer.ID, server.Clock.Now().Add(-domain.PassLifetime),
					start.Score, time.UnixMilli(start.CreatedAt), start.ID, limit, maxRoundCount)
				require.Equal(t, expectedIDs, actualIDs, "offset %d, max_round_count %d", offset, maxRoundCount)
			}
		}
	})
}

// In rank_suggestions, a later round or the scan would hide a candidate that a round has lost.
func TestBucketsHoldEveryCandidateWithTheMinimumScore(t *testing.T) {
	t.Parallel()
	checkScenarios(t, func(t *rapid.T, server *apitest.Server, current scenario) {
		all := current.listSuggestions()
		limit := rapid.SampledFrom([]int{1, 2, 3, 100}).Draw(t, "limit")
		for index, last := range all {
			if index+1 < len(all) && all[index+1].Score == last.Score {
				continue
			}
			actualIDs := queryIDs(t, server, `
				SELECT hit.profile_id
				FROM ranking_profiles AS viewer
				JOIN ranking_filters AS filter USING (profile_id),
					LATERAL (SELECT array_agg(bucket) AS buckets FROM list_buckets(viewer, filter) AS bucket) AS listed,
					rank_by_buckets(viewer, filter, $2, (101, now(), $1), $3, listed.buckets, $4) WITH ORDINALITY AS hit
				WHERE viewer.profile_id = $1 ORDER BY hit.ordinality`,
				current.Viewer.ID, server.Clock.Now().Add(-domain.PassLifetime), limit, last.Score)
			require.Equal(t, listIDs(all[:min(index+1, limit)]), actualIDs, "min_score %d", last.Score)
		}
	})
}

// checkScenarios calls check with each random scenario as the content of the database.
func checkScenarios(t *testing.T, check func(*rapid.T, *apitest.Server, scenario)) {
	server := apitest.NewServer(t)
	for _, community := range allCommunities {
		server.Exec("INSERT INTO communities (id, name, code) VALUES ($1, $2, upper($2) || '01')", community.ID, community.Name)
	}
	rapid.Check(t, func(t *rapid.T) {
		current := drawScenario(t)
		storeScenario(t, server, current)
		check(t, server, current)
	})
}

func storeScenario(t *rapid.T, server *apitest.Server, current scenario) {
	batch := &pgx.Batch{}
	for _, table := range []string{"filters", "swipes", "separations", "startup_details", "investor_details", "memberships", "profiles", "accounts"} {
		batch.Queue("DELETE FROM " + table)
	}
	viewerID := current.Viewer.ID
	queueMember(batch, current.Viewer)
	queueSwipe := func(fromID, toID uuid.UUID, stored *swipe) {
		if stored != nil {
			batch.Queue("INSERT INTO swipes VALUES ($1, $2, $3, $4)", fromID, toID, stored.Decision, server.Clock.Now().Add(-stored.Age))
		}
	}
	for _, other := range current.Others {
		queueMember(batch, other)
		history := current.Relations[other.ID]
		if other.isStartup() != current.Viewer.isStartup() {
			queueSwipe(viewerID, other.ID, history.Outbound)
			queueSwipe(other.ID, viewerID, history.Inbound)
		}
		if history.IsSeparated {
			batch.Queue("INSERT INTO separations VALUES ($1, $2), ($2, $1)", viewerID, other.ID)
		}
	}
	require.NoError(t, server.Pool.SendBatch(t.Context(), batch).Close())

	filter := current.Filter
	_, err := server.App.Service.PutFilter(t.Context(), viewerID, domain.FilterInput{
		Industries: &filter.Industries, Stages: &filter.Stages, RadiusKm: filter.RadiusKm,
		AmountMinEur: filter.AmountMinEur, AmountMaxEur: filter.AmountMaxEur, CooperationModel: filter.CooperationModel,
		CommunityID: filter.CommunityID, CountryCodes: &filter.CountryCodes, Keyword: filter.Keyword,
	})
	require.NoError(t, err)
}

func queueMember(batch *pgx.Batch, stored member) {
	batch.Queue("INSERT INTO accounts (id, suspended_at) VALUES ($1, CASE WHEN $2 THEN now() END)", stored.ID, stored.IsSuspended)
	for _, community := range stored.Communities {
		batch.Queue("INSERT INTO memberships (profile_id, community_id) VALUES ($1, $2)", stored.ID, community.ID)
	}
	var lat, lng, countryCode any
	if stored.Location != nil {
		lat, lng, countryCode = stored.Location.Lat, stored.Location.Lng, stored.Location.CountryCode
	}
	batch.Queue(`
		INSERT INTO profiles (
			id, kind, status, has_been_live, name, tagline, city, country_code, lat, lng, industries,
			cooperation_models, photo_ids, created_at, updated_at
		) VALUES ($1, $2, $3, true, $4, '', $5, $5, $6, $7, $8, $9, '{}', $10, $10)`,
		stored.ID, stored.Kind, stored.Status, joinWords(stored.Words[:1]), countryCode, lat, lng,
		stored.Industries, stored.CooperationModels, stored.CreatedAt)
	if stored.isStartup() {
		batch.Queue("INSERT INTO startup_details VALUES ($1, $2, $3, $4)",
			stored.ID, stored.Stage, stored.FundingSoughtEur, joinWords(stored.Words[1:]))
	} else {
		batch.Queue("INSERT INTO investor_details VALUES ($1, $2, $3, $4, '', $5, $6)",
			stored.ID, stored.Stages, stored.TicketMinEur, stored.TicketMaxEur, joinWords(stored.Words[1:]), stored.IsOpenToAllIndustries)
	}
}

// collectPages follows the cursors, and requires every page but the last to be full.
func collectPages(t *rapid.T, limit int, loadPage func(cursor *string) ([]domain.Suggestion, *string)) []rankedMember {
	ranked := []rankedMember{}
	var cursor *string
	for {
		suggestions, nextCursor := loadPage(cursor)
		for _, suggestion := range suggestions {
			require.False(t, slices.Contains(listIDs(ranked), suggestion.Profile.ID), "profile %s repeats", suggestion.Profile.ID)
			ranked = append(ranked, rankedMember{
				ID: suggestion.Profile.ID, CreatedAt: suggestion.Profile.CreatedAt, Score: suggestion.Score,
				Breakdown: suggestion.ScoreBreakdown, DistanceKm: suggestion.DistanceKm, SharedCommunities: suggestion.SharedCommunities,
			})
		}
		if cursor = nextCursor; cursor == nil {
			return ranked
		}
		require.Len(t, suggestions, limit)
	}
}

func queryIDs(t *rapid.T, server *apitest.Server, query string, arguments ...any) []uuid.UUID {
	rows, _ := server.Pool.Query(t.Context(), query, arguments...)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(t, err)
	return ids
}

func listIDs(ranked []rankedMember) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, current := range ranked {
		ids = append(ids, current.ID)
	}
	return ids
}
