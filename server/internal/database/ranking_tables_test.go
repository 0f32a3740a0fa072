package database_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "roundmate/server"
	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestEachEnumerationValueHasItsOwnBit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	document, err := contract.LoadContract()
	require.NoError(t, err)

	for schemaName, functionName := range map[string]string{
		"Industry": "encode_industries", "Stage": "encode_stages", "CooperationModel": "encode_cooperation_models",
	} {
		values := document.Components.Schemas[schemaName].Value.Enum

		assert.Equal(t, len(values), server.CountRows("list_bits("+functionName+"($1))", values), schemaName)
	}
}

func TestRankingTablesEqualTheirSourcesAfterConcurrentChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewInvestor()
	community := server.NewCommunity("Alpha Batch", "ALPHA1")

	var group sync.WaitGroup
	for _, statement := range []string{
		"INSERT INTO memberships (profile_id, community_id) VALUES ($1, '" + community.ID.String() + "')",
		"UPDATE profiles SET industries = '{web3}' WHERE id = $1",
		"UPDATE investor_details SET stages = '{idea}', thesis = 'Solar' WHERE profile_id = $1",
		"UPDATE accounts SET suspended_at = NULL WHERE id = $1",
	} {
		group.Go(func() {
			_, err := server.Pool.Exec(t.Context(), statement, member.ID)
			assert.NoError(t, err)
		})
	}
	group.Wait()

	for table, view := range map[string]string{"ranking_profiles": "ranking_profile_sources", "ranking_postings": "ranking_posting_sources"} {
		assert.Equal(t, server.CountRows(view), server.CountRows(table), table)
		assert.Zero(t, server.CountRows("(TABLE "+view+" EXCEPT TABLE "+table+") AS missing"), table)
	}
}

func TestStoredLikeScoreSurvivesSimultaneousEditsOfBothProfiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startup, investor := server.NewStartup(), server.NewInvestor()
	startup.Swipe(investor, domain.SwipeDecisionLike).RequireStatus(http.StatusOK)

	for _, industry := range slices.Repeat([]string{"web3", "fintech"}, 10) {
		var group sync.WaitGroup
		for _, member := range []*apitest.Member{startup, investor} {
			group.Go(func() {
				_, err := server.Pool.Exec(t.Context(), "UPDATE profiles SET industries = ARRAY[$2] WHERE id = $1", member.ID, industry)
				assert.NoError(t, err)
			})
		}
		group.Wait()

		require.Equal(t, 1, server.CountRows("swipes WHERE liker_score = 85"))
	}
}

func TestAccountDeletionErasesTheFilterAndTheRankingRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.NewStartup()
	community := server.NewCommunity("Alpha Batch", "ALPHA1", member)
	member.SetFilter(domain.FilterInput{CommunityID: &community.ID})

	member.Delete("/account").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"filters", "ranking_profiles", "ranking_postings"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}
