package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// ListSuggestions returns one page of the profiles that pass the stored filter of userID.
func (s *Service) ListSuggestions(ctx context.Context, userID uuid.UUID, limit int, cursor *string) (domain.SuggestionPage, error) {
	query, err := s.buildRankingQuery(userID, limit, cursor)
	if err != nil {
		return domain.SuggestionPage{}, err
	}
	pairs, err := s.queries.ListSuggestedPairs(ctx, query)
	if err != nil {
		return domain.SuggestionPage{}, err
	}
	return s.loadSuggestionPage(ctx, userID, pairs, limit)
}

// ListInboundLikes returns one page of the profiles whose like awaits an answer from userID.
func (s *Service) ListInboundLikes(ctx context.Context, userID uuid.UUID, limit int, cursor *string) (domain.InboundLikePage, error) {
	query, err := s.buildRankingQuery(userID, limit, cursor)
	if err != nil {
		return domain.InboundLikePage{}, err
	}
	pairs, err := s.queries.ListInboundLikePairs(ctx, database.ListInboundLikePairsParams(query))
	if err != nil {
		return domain.InboundLikePage{}, err
	}
	page, err := s.loadSuggestionPage(ctx, userID, pairs, limit)
	if err != nil {
		return domain.InboundLikePage{}, err
	}
	totalCount, err := s.queries.CountInboundLikes(ctx, database.CountInboundLikesParams{
		ViewerID: userID, PassesExpiredUntil: query.PassesExpiredUntil,
	})
	return domain.InboundLikePage{Suggestions: page.Suggestions, TotalCount: int(totalCount), NextCursor: page.NextCursor}, err
}

// GetProfile returns the profile of profileID with its score, if userID may read it.
func (s *Service) GetProfile(ctx context.Context, userID, profileID uuid.UUID) (domain.Suggestion, error) {
	pair := database.ProfilePair{CandidateID: userID, SharedCommunities: []domain.Community{}}
	if profileID != userID {
		var err error
		pair, err = s.queries.GetReadablePair(ctx, database.GetReadablePairParams{
			ViewerID: userID, CandidateID: profileID, MatchID: domain.BuildMatchID(userID, profileID),
		})
		if err != nil {
			return domain.Suggestion{}, replaceNoRows(err, domain.ErrNotFound)
		}
	}
	suggestions, err := s.loadSuggestions(ctx, []database.ProfilePair{pair})
	if err != nil {
		return domain.Suggestion{}, err
	}
	if len(suggestions) == 0 {
		return domain.Suggestion{}, domain.ErrNotFound
	}
	suggestion := suggestions[0]
	if profileID == userID && suggestion.Profile.City != nil {
		suggestion.DistanceKm = new(0)
	}
	return suggestion, nil
}

// buildRankingQuery asks for one row more than limit, which tells whether another page follows.
func (s *Service) buildRankingQuery(userID uuid.UUID, limit int, cursor *string) (database.ListSuggestedPairsParams, error) {
	start, err := domain.ParseRankingCursor(cursor)
	return database.ListSuggestedPairsParams{
		ViewerID:           userID,
		PassesExpiredUntil: s.now().Add(-domain.PassLifetime),
		StartScore:         start.Score,
		StartCreatedAt:     start.CreatedAt,
		StartID:            start.ProfileID,
		RowLimit:           int32(limit) + 1,
	}, err
}

func (s *Service) loadSuggestionPage(ctx context.Context, userID uuid.UUID, pairs []database.ProfilePair, limit int) (domain.SuggestionPage, error) {
	if len(pairs) == 0 {
		return domain.SuggestionPage{Suggestions: []domain.Suggestion{}}, s.requireRankingProfile(ctx, userID)
	}
	var nextCursor *string
	if len(pairs) > limit {
		pairs = pairs[:limit]
		last := pairs[limit-1]
		cursor, err := domain.EncodeCursor(domain.RankingPosition{Score: last.Score, CreatedAt: last.CreatedAt, ProfileID: last.CandidateID})
		if err != nil {
			return domain.SuggestionPage{}, err
		}
		nextCursor = &cursor
	}
	suggestions, err := s.loadSuggestions(ctx, pairs)
	return domain.SuggestionPage{Suggestions: suggestions, NextCursor: nextCursor}, err
}

func (s *Service) requireRankingProfile(ctx context.Context, userID uuid.UUID) error {
	hasProfile, err := s.queries.HasRankingProfile(ctx, userID)
	if err == nil && !hasProfile {
		return domain.ErrProfileRequired
	}
	return err
}

// loadSuggestions keeps the order of pairs. It skips a profile that is missing, or that was deleted
// after its pair was read.
func (s *Service) loadSuggestions(ctx context.Context, pairs []database.ProfilePair) ([]domain.Suggestion, error) {
	ids := make([]uuid.UUID, len(pairs))
	for index, pair := range pairs {
		ids[index] = pair.CandidateID
	}
	profiles, err := loadProfiles(ctx, s.queries, ids)
	if err != nil {
		return nil, err
	}
	suggestions := make([]domain.Suggestion, 0, len(pairs))
	for _, pair := range pairs {
		if profile, exists := profiles[pair.CandidateID]; exists && profile.Status != domain.ProfileStatusDeleted {
			suggestions = append(suggestions, buildSuggestion(profile, pair))
		}
	}
	return suggestions, nil
}

func buildSuggestion(profile domain.Profile, pair database.ProfilePair) domain.Suggestion {
	return domain.Suggestion{
		Profile: profile,
		Score:   int(pair.Score),
		ScoreBreakdown: domain.ScoreBreakdown{
			Industry:    int(pair.Industry),
			Stage:       int(pair.Stage),
			Amount:      int(pair.Amount),
			Community:   int(pair.Community),
			Cooperation: int(pair.Cooperation),
		},
		DistanceKm:        pair.DistanceKm,
		SharedCommunities: pair.SharedCommunities,
	}
}
