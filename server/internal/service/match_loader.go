package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// loadMatch returns an active match as memberID sees it, or domain.ErrNotFound.
func loadMatch(ctx context.Context, queries *database.Queries, memberID uuid.UUID, matchID string) (domain.Match, error) {
	rows, err := queries.ListMatchesByID(ctx, database.ListMatchesByIDParams{MemberIds: []uuid.UUID{memberID}, MatchIds: []string{matchID}})
	if err != nil {
		return domain.Match{}, err
	}
	if len(rows) == 0 {
		return domain.Match{}, domain.ErrNotFound
	}
	return buildMatch(rows[0]), nil
}

func buildMatch(row database.ListMatchesByIDRow) domain.Match {
	member := row.MatchMember
	return domain.Match{
		ID: member.MatchID,
		Partner: domain.MatchPartner{
			ID:      member.PartnerID,
			Name:    row.PartnerName,
			LogoURL: domain.BuildOptionalMediaURL(row.PartnerLogoID),
			Kind:    row.PartnerKind,
			Status:  row.PartnerStatus,
		},
		LastMessage:               buildLastMessage(row),
		UnreadCount:               int(member.UnreadCount),
		IsSeen:                    member.IsSeen,
		ReadSequenceNumber:        int(member.ReadSequenceNumber),
		PartnerReadSequenceNumber: int(row.PartnerReadSequenceNumber),
		CreatedAt:                 row.CreatedAt.UnixMilli(),
		LastMessageAt:             member.LastMessageAt.UnixMilli(),
	}
}

func buildLastMessage(row database.ListMatchesByIDRow) *domain.Message {
	if row.MessageID == nil {
		return nil
	}
	member := row.MatchMember
	message := database.Message{
		ID:             *row.MessageID,
		MatchID:        member.MatchID,
		SequenceNumber: row.LastSequenceNumber,
		SenderID:       *row.MessageSenderID,
		ClientID:       *row.MessageClientID,
		Text:           *row.MessageText,
		SentAt:         *row.MessageSentAt,
	}
	if message.SenderID == member.ProfileID {
		return new(buildMessage(message, member.PartnerID, row.PartnerReadSequenceNumber))
	}
	return new(buildMessage(message, member.ProfileID, member.ReadSequenceNumber))
}

func buildMessage(row database.Message, recipientID uuid.UUID, recipientReadSequenceNumber int32) domain.Message {
	readBy := []uuid.UUID{}
	if row.SequenceNumber <= recipientReadSequenceNumber {
		readBy = append(readBy, recipientID)
	}
	return domain.Message{
		ID:             row.ID,
		MatchID:        row.MatchID,
		SenderID:       row.SenderID,
		ClientID:       row.ClientID,
		SequenceNumber: int(row.SequenceNumber),
		Text:           row.Text,
		SentAt:         row.SentAt.UnixMilli(),
		ReadBy:         readBy,
	}
}
