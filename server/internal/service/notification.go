package service

import (
	"context"
	"errors"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/notice"
	"roundmate/server/internal/push"
)

// PushSender delivers a notification to one device.
type PushSender interface {
	Send(ctx context.Context, notification push.Notification) error
}

// errNotificationObsolete means that the recipient must not, or need not, be notified any more.
var errNotificationObsolete = errors.New("notification is obsolete")

// addNotificationJobs adds a job for each way to reach the recipient of activity. Each device has
// its own job, so that a retry for one device does not repeat the push on the others.
func (tx *transaction) addNotificationJobs(ctx context.Context, activity domain.Activity) error {
	channels, err := tx.GetNotificationChannels(ctx, activity.RecipientID)
	if err != nil {
		return replaceNoRows(err, nil)
	}
	for _, sessionID := range channels.DeviceSessionIds {
		if err := tx.addJob(ctx, domain.JobSendPush, domain.SendPushPayload{Activity: activity, SessionID: sessionID}, tx.now); err != nil {
			return err
		}
	}
	if !channels.IsEmailVerified {
		return nil
	}
	payload := domain.SendActivityMailPayload{Activity: activity, OccurredAt: tx.now}
	return tx.addJob(ctx, domain.JobSendActivityMail, payload, tx.now.Add(activityMailDelay))
}

func (s *Service) sendPush(ctx context.Context, payload domain.SendPushPayload) error {
	if s.pushSender == nil {
		return nil
	}
	notification, err := s.buildPush(ctx, payload)
	if err != nil {
		return ignoreError(err, errNotificationObsolete)
	}
	err = s.pushSender.Send(ctx, notification)
	if errors.Is(err, push.ErrInvalidToken) {
		return s.queries.DeleteInvalidDeviceToken(ctx, notification.Token)
	}
	return err
}

func (s *Service) buildPush(ctx context.Context, payload domain.SendPushPayload) (push.Notification, error) {
	recipient, match, err := loadActivity(ctx, s.queries, payload.Activity)
	if err != nil {
		return push.Notification{}, err
	}
	// Both members get the push for a match, even the one who has just made and opened it.
	if payload.IsMessage() && payload.IsSeenIn(match) {
		return push.Notification{}, errNotificationObsolete
	}
	device, err := s.queries.GetDeviceToken(ctx, payload.SessionID)
	if err != nil {
		return push.Notification{}, replaceNoRows(err, errNotificationObsolete)
	}
	data := push.Data{Type: "match", MatchID: match.ID, PartnerName: match.Partner.Name}
	if payload.IsMessage() {
		data.Type = "message"
	}
	return push.Notification{
		Token:    device.PushToken,
		Platform: device.Platform,
		Text:     notice.GetTexts(recipient.Language).FormatActivity(payload.IsMessage(), match.Partner.Name),
		Data:     data,
	}, nil
}

// loadActivity returns the recipient of activity and the recipient's view of its match, or
// errNotificationObsolete if notifications are off, the match has ended or either account has.
func loadActivity(ctx context.Context, queries *database.Queries, activity domain.Activity) (database.Account, domain.Match, error) {
	recipient, err := queries.GetAccount(ctx, activity.RecipientID)
	if err != nil {
		return database.Account{}, domain.Match{}, err
	}
	match, err := loadMatch(ctx, queries, recipient.ID, activity.MatchID)
	isObsolete := !isActive(recipient) || !recipient.NotificationsEnabled ||
		errors.Is(err, domain.ErrNotFound) || match.Partner.Status == domain.ProfileStatusDeleted
	if isObsolete {
		err = errNotificationObsolete
	}
	return recipient, match, err
}

// ignoreError returns nil if err is ignored, and err otherwise.
func ignoreError(err, ignored error) error {
	if errors.Is(err, ignored) {
		return nil
	}
	return err
}
