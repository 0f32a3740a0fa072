package domain

import (
	"strings"
	"time"

	"github.com/google/uuid"
)

// PassLifetime is how long a pass excludes a profile from suggestions.
const PassLifetime = 90 * 24 * time.Hour

const matchIDSeparator = "_"

// BuildMatchID returns the id of the match of two members, in either order.
func BuildMatchID(firstID, secondID uuid.UUID) string {
	first, second := firstID.String(), secondID.String()
	return min(first, second) + matchIDSeparator + max(first, second)
}

// ParsePartnerID returns the other member of matchID, and false if matchID does not name memberID.
func ParsePartnerID(matchID string, memberID uuid.UUID) (uuid.UUID, bool) {
	remainder := strings.Trim(strings.Replace(matchID, memberID.String(), "", 1), matchIDSeparator)
	partnerID, err := uuid.Parse(remainder)
	return partnerID, err == nil && BuildMatchID(memberID, partnerID) == matchID
}

// Normalize cleans and validates the input. Note is not nil afterwards.
func (in *ReportInput) Normalize() error {
	fields := FieldErrors{}
	if in.Note == nil {
		in.Note = new("")
	}
	fields.CleanText("note", in.Note, 0, ReportNoteMaxLength)
	return fields.Err()
}
