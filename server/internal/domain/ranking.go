package domain

import (
	"time"

	"github.com/google/uuid"
)

const maxScore = 100

// RankingPosition is the sort key of a suggestion: score descending, then CreatedAt descending,
// then ProfileID ascending.
type RankingPosition struct {
	Score     int32     `json:"score"`
	CreatedAt time.Time `json:"createdAt"`
	ProfileID uuid.UUID `json:"profileId"`
}

// ParseRankingCursor returns the position after which a page starts. A nil cursor gives a position
// before every suggestion.
func ParseRankingCursor(cursor *string) (RankingPosition, error) {
	if cursor == nil {
		return RankingPosition{Score: maxScore + 1}, nil
	}
	var position RankingPosition
	if err := DecodeCursor(*cursor, &position); err != nil {
		return RankingPosition{}, err
	}
	if position.Score < 0 || position.Score > maxScore || position.ProfileID == uuid.Nil {
		return RankingPosition{}, NewFieldError("cursor", FieldErrorCodeInvalid)
	}
	return position, nil
}
