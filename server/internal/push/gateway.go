// Package push posts notifications to a self-hosted gateway that speaks gorush's HTTP format.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"roundmate/server/internal/domain"
)

const (
	endpointPath     = "/api/push"
	requestTimeout   = 5 * time.Second
	responseMaxBytes = 1 << 20
	iosBundleID      = "app.roundmate"
	failureLogType   = "failed-push"
)

var platformNumbers = map[domain.DevicePlatform]int{domain.DevicePlatformIos: 1, domain.DevicePlatformAndroid: 2}

// invalidTokenReasons are parts of the APNs and FCM errors for a token that will never work again.
var invalidTokenReasons = []string{
	"BadDeviceToken",
	"ExpiredToken",
	"Unregistered",
	"NotRegistered",
	"Requested entity was not found",
	"not a valid FCM registration token",
}

// ErrInvalidToken means that the platform no longer accepts the device token.
var ErrInvalidToken = errors.New("device token is invalid")

// Data tells the app what a notification is about.
type Data struct {
	Type        string `json:"type"`
	MatchID     string `json:"matchId"`
	PartnerName string `json:"partnerName"`
}

// Notification is one alert for one device.
type Notification struct {
	Token    string
	Platform domain.DevicePlatform
	Text     string
	Data     Data
}

type requestBody struct {
	Notifications []requestNotification `json:"notifications"`
}

type requestNotification struct {
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Message  string   `json:"message"`
	Topic    string   `json:"topic,omitempty"`
	Data     Data     `json:"data"`
}

type responseBody struct {
	// Counts is the number of tokens that the gateway queued.
	Counts *int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// Gateway is a client of one push gateway. It is safe for concurrent use.
type Gateway struct {
	endpoint string
	client   *http.Client
}

// NewGateway returns a client for gatewayURL, which may or may not end in /api/push.
func NewGateway(gatewayURL string) (*Gateway, error) {
	address, err := url.Parse(gatewayURL)
	if err != nil || address.Host == "" || (address.Scheme != "http" && address.Scheme != "https") {
		return nil, errors.New("PUSH_GATEWAY_URL must be an http or https URL")
	}
	address.Path = strings.TrimSuffix(strings.TrimRight(address.Path, "/"), endpointPath) + endpointPath
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = transport.MaxIdleConns // The default of 2 reconnects for most concurrent pushes.
	return &Gateway{endpoint: address.String(), client: &http.Client{Transport: transport, Timeout: requestTimeout}}, nil
}

// Send posts notification to the gateway.
func (g *Gateway) Send(ctx context.Context, notification Notification) error {
	body, err := json.Marshal(buildRequestBody(notification))
	if err != nil {
		return fmt.Errorf("encode push request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.endpoint, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create push request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to push gateway: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	return checkResponse(response)
}

func buildRequestBody(notification Notification) requestBody {
	entry := requestNotification{
		Tokens:   []string{notification.Token},
		Platform: platformNumbers[notification.Platform],
		Message:  notification.Text,
		Data:     notification.Data,
	}
	// APNs requires the bundle id as the topic. FCM would broadcast to a topic instead.
	if notification.Platform == domain.DevicePlatformIos {
		entry.Topic = iosBundleID
	}
	return requestBody{Notifications: []requestNotification{entry}}
}

// checkResponse reads the body, because gorush answers 200 even when the delivery failed.
func checkResponse(response *http.Response) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push gateway answered status %d", response.StatusCode)
	}
	var body responseBody
	if err := json.NewDecoder(io.LimitReader(response.Body, responseMaxBytes)).Decode(&body); err != nil {
		return fmt.Errorf("decode push gateway response: %w", err)
	}
	for _, entry := range body.Logs {
		if entry.Type != failureLogType {
			continue
		}
		if slices.ContainsFunc(invalidTokenReasons, func(reason string) bool { return strings.Contains(entry.Error, reason) }) {
			return fmt.Errorf("%w: %s", ErrInvalidToken, entry.Error)
		}
		return fmt.Errorf("push gateway failed to deliver: %s", entry.Error)
	}
	if body.Counts != nil && *body.Counts == 0 {
		return errors.New("push gateway queued no notification: the platform is disabled in its configuration")
	}
	return nil
}
