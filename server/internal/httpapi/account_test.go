package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func putPushToken(client *apitest.Client, pushToken string) *apitest.Response {
	return client.Put("/device-token", domain.DeviceTokenInput{PushToken: pushToken, Platform: domain.DevicePlatformIos})
}

func TestNewAccountHasLanguageOfSignUpAndNotificationsOn(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	input := domain.SignUpInput{Email: "Founder@example.com", Password: apitest.Password, Language: new(domain.LanguageDe)}
	session := apitest.Decode[domain.Session](s.Anonymous().Post("/auth/signup", input), http.StatusCreated)

	account := apitest.Decode[domain.Account](s.WithToken(session.AccessToken).Get("/account"), http.StatusOK)

	assert.Equal(t, domain.Account{Email: "founder@example.com", Language: domain.LanguageDe, NotificationsEnabled: true}, account)
}

func TestUpdateAccountKeepsOmittedSettings(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()
	member.Patch("/account", domain.AccountUpdate{NotificationsEnabled: new(false)}).RequireStatus(http.StatusOK)

	account := apitest.Decode[domain.Account](member.Patch("/account", domain.AccountUpdate{Language: new(domain.LanguageDe)}), http.StatusOK)

	assert.Equal(t, domain.Account{Email: member.Email, Language: domain.LanguageDe, NotificationsEnabled: false}, account)
}

func TestPushTokenMovesToSessionThatRegistersIt(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	previous, next := s.NewAccount(), s.NewAccount()
	previous.RegisterDevice("T")

	next.RegisterDevice("T")

	assert.Equal(t, 1, s.CountRows("device_tokens"))
	assert.Equal(t, 1, s.CountRows("device_tokens WHERE session_id = $1", next.SessionID))
}

func TestConcurrentRegistrationsLeaveOneHolderOfPushToken(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	var requests []func() *apitest.Response
	for range 6 {
		member := s.NewAccount()
		requests = append(requests, func() *apitest.Response { return putPushToken(member.Client, "T") })
	}

	responses := apitest.SendConcurrently(requests...)

	assert.Equal(t, map[int]int{http.StatusNoContent: 6}, apitest.CountStatuses(responses))
	assert.Equal(t, 1, s.CountRows("device_tokens"))
}

func TestSessionHoldsOnlyItsLatestPushToken(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	member.RegisterDevice("old")

	member.RegisterDevice("new")

	assert.Equal(t, 1, s.CountRows("device_tokens"))
	assert.Equal(t, 1, s.CountRows("device_tokens WHERE push_token = 'new'"))
}

func TestPushTokenLengthLimit(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).NewAccount()
	var incompressible string
	for len(incompressible) <= domain.PushTokenMaxLength {
		incompressible += rand.Text()
	}

	putPushToken(member.Client, incompressible[:domain.PushTokenMaxLength]).RequireStatus(http.StatusNoContent)
	putPushToken(member.Client, incompressible[:domain.PushTokenMaxLength+1]).RequireFields(domain.FieldErrors{"pushToken": "too_long"})
}

func TestPushTokenEndsWithItsSession(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := s.NewAccount().LogIn()
	s.WithToken(session.AccessToken).RegisterDevice("T")

	logOut(s, session)

	assert.Zero(t, s.CountRows("device_tokens"))
}

func TestLogOutDuringPushTokenRegistrationDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	session := s.NewAccount().LogIn()
	client := s.WithToken(session.AccessToken)
	client.RegisterDevice("old")

	responses := s.SendInLockOrder("SELECT FROM device_tokens FOR UPDATE",
		func() *apitest.Response { return putPushToken(client, "new") },
		func() *apitest.Response {
			return client.Post("/auth/logout", domain.RefreshTokenInput{RefreshToken: session.RefreshToken})
		},
	)

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, apitest.CountStatuses(responses))
}

func TestDeleteDeviceTokenKeepsTokenOfOtherDevice(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	member := s.NewAccount()
	member.RegisterDevice("phone")
	s.WithToken(member.LogIn().AccessToken).RegisterDevice("tablet")

	member.Delete("/device-token").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, s.CountRows("device_tokens"))
	assert.Equal(t, 1, s.CountRows("device_tokens WHERE push_token = 'tablet'"))
}
