package apitest

import (
	"net/http"

	"roundmate/server/internal/domain"
)

// LogIn starts another session of the member.
func (m *Member) LogIn() domain.Session {
	m.server.t.Helper()
	return Decode[domain.Session](m.server.Anonymous().Post("/auth/login", domain.Credentials{Email: m.Email, Password: Password}), http.StatusOK)
}

// RegisterDevice binds the token of an Android device to the session of the client.
func (c *Client) RegisterDevice(pushToken string) {
	c.server.t.Helper()
	c.Put("/device-token", domain.DeviceTokenInput{PushToken: pushToken, Platform: domain.DevicePlatformAndroid}).RequireStatus(http.StatusNoContent)
}
