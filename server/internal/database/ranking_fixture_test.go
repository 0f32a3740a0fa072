package database_test

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

// storeScenario replaces the content of the database: first the members, then the swipes, and then
// the edits, which the triggers have to propagate.
func storeScenario(t *rapid.T, server *apitest.Server, current scenario) {
	creation, edits := &pgx.Batch{}, &pgx.Batch{}
	creation.Queue(`
		WITH filters AS (DELETE FROM filters), swipes AS (DELETE FROM swipes), separations AS (DELETE FROM separations),
			startups AS (DELETE FROM startup_details), investors AS (DELETE FROM investor_details),
			memberships AS (DELETE FROM memberships), profiles AS (DELETE FROM profiles)
		DELETE FROM accounts`)
	queueRelations(edits, current, server.Clock.Now())
	for _, stored := range append([]member{current.Viewer}, current.Others...) {
		queueMember(creation, *cmp.Or(stored.Previous, &stored))
		if stored.Previous != nil {
			queueMember(edits, stored)
		}
	}
	require.NoError(t, server.Pool.SendBatch(t.Context(), creation).Close())
	require.NoError(t, server.Pool.SendBatch(t.Context(), edits).Close())

	filter := current.Filter
	_, err := server.App.Service.PutFilter(t.Context(), current.Viewer.ID, domain.FilterInput{
		Industries: &filter.Industries, Stages: &filter.Stages, RadiusKm: filter.RadiusKm,
		AmountMinEur: filter.AmountMinEur, AmountMaxEur: filter.AmountMaxEur, CooperationModel: filter.CooperationModel,
		CommunityID: filter.CommunityID, CountryCodes: &filter.CountryCodes, Keyword: filter.Keyword,
	})
	require.NoError(t, err)
}

func queueRelations(batch *pgx.Batch, current scenario, now time.Time) {
	queueSwipe := func(fromID, toID uuid.UUID, stored *swipe) {
		if stored != nil {
			batch.Queue("INSERT INTO swipes (from_id, to_id, decision, created_at) VALUES ($1, $2, $3, $4)",
				fromID, toID, stored.Decision, now.Add(-stored.Age))
		}
	}
	viewer := current.Viewer
	for _, other := range current.Others {
		history := current.Relations[other.ID]
		if other.isStartup() != viewer.isStartup() {
			queueSwipe(viewer.ID, other.ID, history.Outbound)
			queueSwipe(other.ID, viewer.ID, history.Inbound)
		}
		if history.IsSeparated {
			batch.Queue("INSERT INTO separations VALUES ($1, $2), ($2, $1)", viewer.ID, other.ID)
		}
	}
}

// queueMember creates or replaces a member.
func queueMember(batch *pgx.Batch, stored member) {
	batch.Queue(`
		WITH startups AS (DELETE FROM startup_details WHERE profile_id = $1),
			investors AS (DELETE FROM investor_details WHERE profile_id = $1),
			memberships AS (DELETE FROM memberships WHERE profile_id = $1)
		INSERT INTO accounts (id, suspended_at) VALUES ($1, CASE WHEN $2 THEN now() END)
		ON CONFLICT (id) DO UPDATE SET suspended_at = excluded.suspended_at`, stored.ID, stored.IsSuspended)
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
		) VALUES ($1, $2, $3, true, '', $4, $5, $5, $6, $7, $8, $9, '{}', $10, $10)
		ON CONFLICT (id) DO UPDATE
		SET (status, tagline, city, country_code, lat, lng, industries, cooperation_models) = ($3, $4, $5, $5, $6, $7, $8, $9)`,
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
