package service

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/mail"
	"roundmate/server/internal/notice"
)

const (
	activityMailDelay          = 15 * time.Minute
	activityMailMinInterval    = time.Hour
	activityMailNoticeMaxCount = 10
)

// sendActivityMail mails a member without a device about every unseen match and message, if the
// activity of payload is still among them.
func (s *Service) sendActivityMail(ctx context.Context, jobID int64, payload domain.SendActivityMailPayload) error {
	if s.mailSender == nil {
		return nil
	}
	var message *mail.Message
	err := s.inTransaction(ctx, func(tx *transaction) error {
		// The lock makes concurrent jobs of one recipient agree on which of them sends the mail.
		if err := tx.lockAccount(ctx, payload.RecipientID); err != nil {
			return err
		}
		recipient, err := s.loadActivityMailRecipient(ctx, tx, payload.Activity)
		if err != nil {
			return err
		}
		if isReserved, err := tx.reserveActivityMail(ctx, jobID, payload); !isReserved {
			return err
		}
		message, err = tx.buildActivityMail(ctx, recipient)
		return err
	})
	if err != nil || message == nil {
		return ignoreError(err, errNotificationObsolete)
	}
	return s.sendMail(ctx, *message)
}

// loadActivityMailRecipient returns errNotificationObsolete unless activity calls for a mail.
func (s *Service) loadActivityMailRecipient(ctx context.Context, tx *transaction, activity domain.Activity) (database.Account, error) {
	recipient, match, err := loadActivity(ctx, tx.Queries, activity)
	if err != nil {
		return recipient, err
	}
	channels, err := tx.GetNotificationChannels(ctx, recipient.ID)
	if err != nil {
		return recipient, err
	}
	receivesPushes := s.pushSender != nil && len(channels.DeviceSessionIds) > 0
	if receivesPushes || activity.IsSeenIn(match) {
		return recipient, errNotificationObsolete
	}
	return recipient, nil
}

// reserveActivityMail reports whether this job may send now. Within activityMailMinInterval of
// another job's mail, it adds a job for the end of that interval instead.
func (tx *transaction) reserveActivityMail(ctx context.Context, jobID int64, payload domain.SendActivityMailPayload) (bool, error) {
	previous, err := tx.GetActivityMail(ctx, payload.RecipientID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return false, err
	}
	if err == nil && previous.JobID != jobID {
		if isListedInPrevious := payload.OccurredAt.Before(previous.SentAt); isListedInPrevious {
			return false, nil
		}
		if nextAt := previous.SentAt.Add(activityMailMinInterval); tx.now.Before(nextAt) {
			return false, tx.addJob(ctx, domain.JobSendActivityMail, payload, nextAt)
		}
	}
	err = tx.RecordActivityMail(ctx, database.RecordActivityMailParams{AccountID: payload.RecipientID, JobID: jobID, SentAt: tx.now})
	return err == nil, err
}

func (tx *transaction) buildActivityMail(ctx context.Context, recipient database.Account) (*mail.Message, error) {
	matches, err := tx.ListUnseenMatches(ctx, database.ListUnseenMatchesParams{ProfileID: recipient.ID, MaxCount: activityMailNoticeMaxCount})
	if err != nil {
		return nil, err
	}
	if len(matches) == 0 {
		return nil, errNotificationObsolete
	}
	texts := notice.GetTexts(recipient.Language)
	notices := make([]string, len(matches))
	for index, match := range matches {
		notices[index] = texts.FormatActivity(match.UnreadCount > 0, match.PartnerName)
	}
	return new(texts.BuildActivityMail(*recipient.Email, notices)), nil
}
