package service

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// errDuplicateMessage rolls back the sequence number that a repeated clientId has taken.
var errDuplicateMessage = errors.New("a message with this clientId is stored")

// SendMessage stores a message and delivers it to both members. For a repeated clientId it only
// returns the ack of the stored message.
func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, input domain.MessageSend) (domain.MessageAck, error) {
	if err := input.Normalize(); err != nil {
		return domain.MessageAck{}, err
	}
	recipientID, isMember := domain.ParsePartnerID(input.MatchID, senderID)
	if !isMember {
		return domain.MessageAck{}, domain.ErrNotFound
	}
	var message database.Message
	err := s.inTransaction(ctx, func(tx *transaction) (err error) {
		if message, err = tx.storeMessage(ctx, senderID, input); err != nil {
			return err
		}
		data := buildMessage(message, recipientID, 0)
		tx.publishToPair(domain.EventMessageNew, senderID, recipientID, data)
		if err := tx.countMessage(ctx, message); err != nil {
			return err
		}
		return tx.addNotificationJobs(ctx, domain.Activity{
			MatchID: input.MatchID, RecipientID: recipientID, SequenceNumber: data.SequenceNumber,
		})
	})
	if errors.Is(err, errDuplicateMessage) {
		message, err = s.queries.GetMessageByClientID(ctx, database.GetMessageByClientIDParams{
			MatchID: input.MatchID, SenderID: senderID, ClientID: input.ClientID,
		})
	}
	return domain.MessageAck{ClientID: message.ClientID, ID: message.ID, SequenceNumber: int(message.SequenceNumber)}, err
}

func (tx *transaction) storeMessage(ctx context.Context, senderID uuid.UUID, input domain.MessageSend) (database.Message, error) {
	match, err := tx.TakeSequenceNumber(ctx, database.TakeSequenceNumberParams{MatchID: input.MatchID, Now: tx.now})
	if err != nil {
		return database.Message{}, replaceNoRows(err, domain.ErrNotFound)
	}
	message, err := tx.CreateMessage(ctx, database.CreateMessageParams{
		MatchID:        input.MatchID,
		SequenceNumber: match.LastSequenceNumber,
		SenderID:       senderID,
		ClientID:       input.ClientID,
		Text:           input.Text,
		SentAt:         match.LastMessageAt,
	})
	return message, replaceNoRows(err, errDuplicateMessage)
}

// countMessage updates the state of both members, and fails if either has deleted the account.
// It runs after the match is locked, so it sees a deletion that held the lock before.
func (tx *transaction) countMessage(ctx context.Context, message database.Message) error {
	members, err := tx.CountMessageForMembers(ctx, database.CountMessageForMembersParams{
		MatchID: message.MatchID, SenderID: message.SenderID, SentAt: message.SentAt,
	})
	if err != nil {
		return err
	}
	for _, member := range members {
		isSender, isDeleted := member.ProfileID == message.SenderID, member.Status == domain.ProfileStatusDeleted
		switch {
		case isSender && isDeleted:
			return domain.ErrUnauthorized
		case isDeleted:
			return domain.ErrPartnerDeleted
		case isSender && !member.IsSeen:
			if err := tx.markMatchOpened(ctx, message.SenderID, message.MatchID); err != nil {
				return err
			}
		}
	}
	return nil
}

// ReadMessages marks the messages up to input.SequenceNumber as read. It does nothing unless that
// advances the reader's position in an active match.
func (s *Service) ReadMessages(ctx context.Context, readerID uuid.UUID, input domain.MessageRead) error {
	partnerID, isMember := domain.ParsePartnerID(input.MatchID, readerID)
	if !isMember {
		return domain.ErrNotFound
	}
	return s.inTransaction(ctx, func(tx *transaction) error {
		reader, err := tx.AdvanceReadSequenceNumber(ctx, database.AdvanceReadSequenceNumberParams{
			MatchID: input.MatchID, ReaderID: readerID, SequenceNumber: int64(max(input.SequenceNumber, 0)),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
		tx.publishToPair(domain.EventMessageRead, readerID, partnerID, domain.ReadReceipt{
			MatchID: input.MatchID, ReaderID: readerID, SequenceNumber: int(reader.ReadSequenceNumber),
		})
		if reader.IsSeen {
			return nil
		}
		return tx.markMatchOpened(ctx, readerID, input.MatchID)
	})
}

// ListMessages returns one page of an active match, oldest first.
func (s *Service) ListMessages(ctx context.Context, memberID uuid.UUID, matchID string, page domain.ListMessagesParams) (domain.MessagePage, error) {
	if page.After != nil && page.Before != nil {
		return domain.MessagePage{}, domain.NewFieldError("before", domain.FieldErrorCodeInvalid)
	}
	match, err := loadMatch(ctx, s.queries, memberID, matchID)
	if err != nil {
		return domain.MessagePage{}, err
	}
	first, last, hasMore := selectSequenceRange(match, page)
	rows, err := s.queries.ListMessagesInRange(ctx, database.ListMessagesInRangeParams{
		MatchID: matchID, First: int64(first), Last: int64(last),
	})
	messages := make([]domain.Message, len(rows))
	for index, row := range rows {
		if row.SenderID == memberID {
			messages[index] = buildMessage(row, match.Partner.ID, int32(match.PartnerReadSequenceNumber))
		} else {
			messages[index] = buildMessage(row, memberID, int32(match.ReadSequenceNumber))
		}
	}
	return domain.MessagePage{Messages: messages, HasMore: hasMore}, err
}

// selectSequenceRange returns the inclusive bounds of a page. Sequence numbers have no gaps.
func selectSequenceRange(match domain.Match, page domain.ListMessagesParams) (first, last int, hasMore bool) {
	if match.LastMessage != nil {
		last = match.LastMessage.SequenceNumber
	}
	if page.After != nil {
		end := *page.After + *page.Limit
		return *page.After + 1, min(last, end), end < last
	}
	if page.Before != nil {
		last = min(last, *page.Before-1)
	}
	first = max(1, last-*page.Limit+1)
	return first, last, first > 1
}

func (tx *transaction) publishToPair(eventType domain.EventType, firstID, secondID uuid.UUID, data any) {
	tx.publish(
		domain.Event{Type: eventType, RecipientID: firstID, Data: data},
		domain.Event{Type: eventType, RecipientID: secondID, Data: data},
	)
}
