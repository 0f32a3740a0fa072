package service

import (
	"context"
	"crypto/hmac"
	"errors"
	"time"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/mail"
	"roundmate/server/internal/notice"
	"roundmate/server/internal/ratelimit"
	"roundmate/server/internal/token"
)

const (
	mailCodeLifetime        = 15 * time.Minute
	mailCodeAttemptMaxCount = 5
	// An expired row is kept this long, so that a job that an outage has delayed still finds it.
	mailCodeRetention = 24 * time.Hour
)

// mailCodeLimits apply per address and purpose. They bound unsolicited mail, and guesses to 50 a day.
var mailCodeLimits = []ratelimit.Limit{{Count: 5, Period: time.Hour}, {Count: 10, Period: 24 * time.Hour}}

// MailSender delivers an e-mail.
type MailSender interface {
	Send(ctx context.Context, message mail.Message) error
}

// RemoveExpiredMailCodes deletes the codes that can no longer be sent or used.
func (s *Service) RemoveExpiredMailCodes(ctx context.Context) error {
	return s.queries.DeleteExpiredMailCodes(ctx, s.now().Add(-mailCodeRetention))
}

// admitMailCodeRequest fails if mail is off or email has received too many codes for purpose.
func (s *Service) admitMailCodeRequest(ctx context.Context, email string, purpose domain.MailCodePurpose) error {
	if s.mailSender == nil {
		return domain.ErrMailUnavailable
	}
	for _, limit := range mailCodeLimits {
		if err := s.limiter.Allow(ctx, string(purpose)+":"+limit.Period.String()+":"+email, limit); err != nil {
			return err
		}
	}
	return nil
}

// requestMailCode invalidates the previous code for purpose, and adds the job that mails a new one.
func (s *Service) requestMailCode(ctx context.Context, accountID uuid.UUID, purpose domain.MailCodePurpose) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, accountID); err != nil {
			return err
		}
		requestID, err := tx.RequestMailCode(ctx, database.RequestMailCodeParams{
			AccountID: accountID, Purpose: purpose, ExpiresAt: tx.now.Add(mailCodeLifetime),
		})
		if err != nil {
			return err
		}
		return tx.addJob(ctx, domain.JobSendMailCode, domain.SendMailCodePayload{RequestID: requestID}, tx.now)
	})
}

// sendMailCode generates and mails the code of a request, unless a later request has replaced it.
// A retry replaces the code and keeps the count of attempts.
func (s *Service) sendMailCode(ctx context.Context, payload domain.SendMailCodePayload) error {
	if s.mailSender == nil {
		return domain.ErrMailUnavailable
	}
	code, err := token.GenerateMailCode()
	if err != nil {
		return err
	}
	request, err := s.queries.SetMailCode(ctx, database.SetMailCodeParams{
		RequestID: payload.RequestID, CodeHash: s.signer.HashMailCode(payload.RequestID, code), ExpiresAt: s.now().Add(mailCodeLifetime),
	})
	if err != nil || request.Email == nil {
		return replaceNoRows(err, nil)
	}
	return s.sendMail(ctx, notice.GetTexts(request.Language).BuildCodeMail(*request.Email, request.Purpose, code, mailCodeLifetime))
}

// redeemMailCode counts an attempt. If code is correct, it deletes the code and runs onRedeemed in
// the same transaction. Otherwise it commits the attempt and returns domain.ErrInvalidCode.
func (s *Service) redeemMailCode(ctx context.Context, accountID uuid.UUID, purpose domain.MailCodePurpose, code string, onRedeemed func(tx *transaction) error) error {
	isCorrect := false
	err := s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, accountID); err != nil {
			return err
		}
		stored, err := tx.CountMailCodeAttempt(ctx, database.CountMailCodeAttemptParams{
			AccountID: accountID, Purpose: purpose, Now: tx.now, AttemptMaxCount: mailCodeAttemptMaxCount,
		})
		if err != nil {
			return replaceNoRows(err, domain.ErrInvalidCode)
		}
		isCorrect = hmac.Equal(stored.CodeHash, s.signer.HashMailCode(stored.RequestID, domain.NormalizeCode(code)))
		if !isCorrect {
			return nil
		}
		if err := tx.DeleteMailCode(ctx, stored.RequestID); err != nil {
			return err
		}
		return onRedeemed(tx)
	})
	if err == nil && !isCorrect {
		return domain.ErrInvalidCode
	}
	return err
}

// sendMail treats a permanently rejected address as done, because a retry cannot succeed.
func (s *Service) sendMail(ctx context.Context, message mail.Message) error {
	err := s.mailSender.Send(ctx, message)
	if errors.Is(err, mail.ErrRecipientRejected) {
		s.logger.WarnContext(ctx, "mail not delivered", "error", err)
		return nil
	}
	return err
}
