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

// With the default max_scan_count, a database of this size always takes the scan.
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
			// Buckets only, buckets and then the scan, and the scan only.
			for _, maxScanCount := range []int{0, 1, 1_000_000} {
				actualIDs := queryIDs(t, server, `
					SELECT profile_id FROM rank_suggestions(
						$1, $2, ($3::integer, $4::timestamptz, $5::uuid), $6, max_scan_count => $7
					)`, current.Viewer.ID, server.Clock.Now().Add(-domain.PassLifetime),
					start.Score, time.UnixMilli(start.CreatedAt), start.ID, limit, maxScanCount)
				require.Equal(t, expectedIDs, actualIDs, "offset %d, max_scan_count %d", offset, maxScanCount)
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
