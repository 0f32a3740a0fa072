package service

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// matchCursor is the sort key of the match list.
type matchCursor struct {
	LastMessageAt time.Time
	MatchID       string
}

// firstMatchCursor sorts before every match.
var firstMatchCursor = matchCursor{LastMessageAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// ListMatches returns one page of the active matches, newest activity first, in three queries.
func (s *Service) ListMatches(ctx context.Context, userID uuid.UUID, parameters domain.ListMatchesParams) (domain.MatchPage, error) {
	query, err := buildMatchQuery(userID, parameters)
	if err != nil {
		return domain.MatchPage{}, err
	}
	keys, err := s.queries.ListMatchSortKeys(ctx, query)
	if err != nil {
		return domain.MatchPage{}, err
	}
	var page domain.MatchPage
	if len(keys) > *parameters.Limit {
		keys = keys[:*parameters.Limit]
		last := keys[len(keys)-1]
		cursor, err := domain.EncodeCursor(matchCursor{LastMessageAt: last.LastMessageAt.UTC(), MatchID: last.MatchID})
		if err != nil {
			return domain.MatchPage{}, err
		}
		page.NextCursor = &cursor
	}
	if page.Matches, err = s.loadMatchPage(ctx, userID, keys); err != nil {
		return domain.MatchPage{}, err
	}
	badgeCount, err := s.queries.CountBadge(ctx, userID)
	page.BadgeCount = int(badgeCount)
	return page, err
}

// GetMatch returns an active match of userID.
func (s *Service) GetMatch(ctx context.Context, userID uuid.UUID, matchID string) (domain.Match, error) {
	return loadMatch(ctx, s.queries, userID, matchID)
}

// MarkMatchSeen records that userID has opened a match, and tells the member's other devices.
func (s *Service) MarkMatchSeen(ctx context.Context, userID uuid.UUID, matchID string) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		return tx.markMatchOpened(ctx, userID, matchID)
	})
}

func (tx *transaction) markMatchOpened(ctx context.Context, userID uuid.UUID, matchID string) error {
	changedCount, err := tx.MarkMatchSeen(ctx, database.MarkMatchSeenParams{MatchID: matchID, ProfileID: userID})
	if err != nil {
		return err
	}
	match, err := loadMatch(ctx, tx.Queries, userID, matchID)
	if changedCount > 0 {
		tx.publish(domain.Event{Type: domain.EventMatchUpdated, RecipientID: userID, Data: match})
	}
	return err
}

// Unmatch ends a match of userID permanently. It succeeds if the match has already ended.
func (s *Service) Unmatch(ctx context.Context, userID uuid.UUID, matchID string) error {
	partnerID, isMember := domain.ParsePartnerID(matchID, userID)
	if !isMember {
		return domain.ErrNotFound
	}
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, _, err := tx.lockPair(ctx, userID, partnerID); err != nil {
			return err
		}
		exists, err := tx.HasMatch(ctx, matchID)
		if err != nil {
			return err
		}
		if !exists {
			return domain.ErrNotFound
		}
		return tx.separatePair(ctx, userID, partnerID)
	})
}

// buildMatchQuery requests one row more than the limit, which shows whether a next page exists.
func buildMatchQuery(userID uuid.UUID, parameters domain.ListMatchesParams) (database.ListMatchSortKeysParams, error) {
	cursor := firstMatchCursor
	if parameters.Cursor != nil {
		err := domain.DecodeCursor(*parameters.Cursor, &cursor)
		if _, isOwnMatch := domain.ParsePartnerID(cursor.MatchID, userID); err != nil || !isOwnMatch {
			return database.ListMatchSortKeysParams{}, domain.NewFieldError("cursor", domain.FieldErrorCodeInvalid)
		}
	}
	query := database.ListMatchSortKeysParams{
		ProfileID: userID, BeforeTime: cursor.LastMessageAt, BeforeID: cursor.MatchID, RowLimit: int32(*parameters.Limit) + 1,
	}
	if parameters.PartnerName != nil {
		query.PartnerName = domain.TrimText(*parameters.PartnerName)
	}
	return query, nil
}

func (s *Service) loadMatchPage(ctx context.Context, userID uuid.UUID, keys []database.ListMatchSortKeysRow) ([]domain.Match, error) {
	views := database.ListMatchesByIDParams{MemberIds: slices.Repeat([]uuid.UUID{userID}, len(keys))}
	for _, key := range keys {
		views.MatchIds = append(views.MatchIds, key.MatchID)
	}
	rows, err := s.queries.ListMatchesByID(ctx, views)
	matches := make([]domain.Match, len(rows))
	for index, row := range rows {
		matches[index] = buildMatch(row)
	}
	return matches, err
}

// publishMatches sends each match of views to the member at the same index, after the commit.
func (tx *transaction) publishMatches(ctx context.Context, eventType domain.EventType, views database.ListMatchesByIDParams) error {
	rows, err := tx.ListMatchesByID(ctx, views)
	for _, row := range rows {
		tx.publish(domain.Event{Type: eventType, RecipientID: row.MatchMember.ProfileID, Data: buildMatch(row)})
	}
	return err
}
