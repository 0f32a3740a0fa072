package push_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/push"
	"roundmate/server/internal/push/pushtest"
)

func sendNotification(t *testing.T, gatewayURL string, platform domain.DevicePlatform) error {
	t.Helper()
	gateway, err := push.NewGateway(gatewayURL)
	require.NoError(t, err)
	return gateway.Send(t.Context(), push.Notification{
		Token:    "token",
		Platform: platform,
		Text:     "New match with Voltaic",
		Data:     push.Data{Type: "match", MatchID: "a_b", PartnerName: "Voltaic"},
	})
}

func TestSendPostsAndroidNotificationWithoutTopic(t *testing.T) {
	gateway := pushtest.StartGateway(t)

	require.NoError(t, sendNotification(t, gateway.URL, "android"))

	assert.Equal(t, []pushtest.Notification{{
		Tokens:   []string{"token"},
		Platform: 2,
		Message:  "New match with Voltaic",
		Data:     map[string]string{"type": "match", "matchId": "a_b", "partnerName": "Voltaic"},
	}}, gateway.ListNotifications())
}

func TestSendPostsIOSNotificationWithBundleID(t *testing.T) {
	gateway := pushtest.StartGateway(t)

	require.NoError(t, sendNotification(t, gateway.URL, "ios"))

	notification := gateway.ListNotifications()[0]
	assert.Equal(t, 1, notification.Platform)
	assert.Equal(t, "app.roundmate", notification.Topic)
}

func TestGatewayURLMayIncludeEndpointPath(t *testing.T) {
	gateway := pushtest.StartGateway(t)

	for _, suffix := range []string{"/", "/api/push", "/api/push/"} {
		assert.NoError(t, sendNotification(t, gateway.URL+suffix, "ios"), suffix)
	}
}

func TestSendReportsInvalidToken(t *testing.T) {
	gateway := pushtest.StartGateway(t)
	gateway.Override(pushtest.ReportFailure("Unregistered"))

	assert.ErrorIs(t, sendNotification(t, gateway.URL, "ios"), push.ErrInvalidToken)
}

func TestSendReportsOtherFailuresAsRetryable(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"failure in logs":    pushtest.ReportFailure("ServiceUnavailable"),
		"dropped connection": pushtest.DropConnection,
		"status 404":         http.NotFound,
		"nothing queued":     func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, `{"counts":0,"logs":[]}`) },
	} {
		t.Run(name, func(t *testing.T) {
			gateway := pushtest.StartGateway(t)
			gateway.Override(handler)

			err := sendNotification(t, gateway.URL, "ios")

			require.Error(t, err)
			assert.NotErrorIs(t, err, push.ErrInvalidToken)
		})
	}
}

func TestNewGatewayNamesInvalidURL(t *testing.T) {
	_, err := push.NewGateway("gorush:8088")

	require.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}
