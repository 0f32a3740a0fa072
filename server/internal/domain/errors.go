// Package domain holds the models generated from openapi.yaml, their validation and the errors
// that reach a client. It performs no I/O.
package domain

import (
	"fmt"
	"time"
)

// CodedError is an error that a client receives with its stable code.
type CodedError struct {
	Code       ErrorCode
	Message    string
	Fields     FieldErrors
	RetryAfter time.Duration
}

// One error per ErrorCode. FieldErrors.Err builds those of ErrorCodeValidationFailed.
var (
	ErrUnauthorized            = &CodedError{Code: ErrorCodeUnauthorized, Message: "the token is missing, invalid or expired, or its session has ended"}
	ErrInvalidCredentials      = &CodedError{Code: ErrorCodeInvalidCredentials, Message: "email or password is incorrect"}
	ErrAccountSuspended        = &CodedError{Code: ErrorCodeAccountSuspended, Message: "the account is suspended"}
	ErrEmailTaken              = &CodedError{Code: ErrorCodeEmailTaken, Message: "an account with this email exists"}
	ErrInvalidCode             = &CodedError{Code: ErrorCodeInvalidCode, Message: "code is incorrect, expired or used"}
	ErrNotFound                = &CodedError{Code: ErrorCodeNotFound, Message: "the resource does not exist or is not accessible"}
	ErrProfileRequired         = &CodedError{Code: ErrorCodeProfileRequired, Message: "the own profile has never been live"}
	ErrInvalidTarget           = &CodedError{Code: ErrorCodeInvalidTarget, Message: "the target is the own profile or is on the own side"}
	ErrLikeIsFinal             = &CodedError{Code: ErrorCodeLikeIsFinal, Message: "a like cannot be undone"}
	ErrInvalidImage            = &CodedError{Code: ErrorCodeInvalidImage, Message: "file is not a valid JPEG, PNG or WebP image"}
	ErrImageDimensionsTooLarge = &CodedError{Code: ErrorCodeImageDimensionsTooLarge, Message: "the pixel count of file exceeds the limit"}
	ErrPayloadTooLarge         = &CodedError{Code: ErrorCodePayloadTooLarge, Message: "the request body exceeds the size limit"}
	ErrMediaInUse              = &CodedError{Code: ErrorCodeMediaInUse, Message: "the profile references this image"}
	ErrCodeNotFound            = &CodedError{Code: ErrorCodeCodeNotFound, Message: "Code not found"}
	ErrAlreadyJoined           = &CodedError{Code: ErrorCodeAlreadyJoined, Message: "Already joined"}
	ErrCommunityClosed         = &CodedError{Code: ErrorCodeCommunityClosed, Message: "This community is closed"}
	ErrJoinBlocked             = &CodedError{Code: ErrorCodeJoinBlocked, Message: "too many incorrect community codes"}
	ErrPartnerDeleted          = &CodedError{Code: ErrorCodePartnerDeleted, Message: "the account of the partner is deleted"}
	ErrRateLimited             = &CodedError{Code: ErrorCodeRateLimited, Message: "the rate limit is exceeded"}
	ErrMailUnavailable         = &CodedError{Code: ErrorCodeMailUnavailable, Message: "the server has no SMTP_URL"}
	ErrUnavailable             = &CodedError{Code: ErrorCodeUnavailable, Message: "the server is temporarily unavailable"}
	ErrInternal                = &CodedError{Code: ErrorCodeInternal, Message: "internal server error"}
)

func (e *CodedError) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Is makes errors.Is compare codes.
func (e *CodedError) Is(target error) bool {
	other, ok := target.(*CodedError)
	return ok && other.Code == e.Code
}

// WithRetryAfter returns a copy that tells the client when to try again.
func (e *CodedError) WithRetryAfter(delay time.Duration) *CodedError {
	return &CodedError{Code: e.Code, Message: e.Message, RetryAfter: delay}
}

// WithMessage returns a copy with a more specific message.
func (e *CodedError) WithMessage(format string, arguments ...any) *CodedError {
	return &CodedError{Code: e.Code, Message: fmt.Sprintf(format, arguments...)}
}
