// Package pushtest runs a push gateway stand-in on loopback for tests.
package pushtest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const waitTimeout = 30 * time.Second

// Notification is one entry of a gorush request.
type Notification struct {
	Tokens   []string
	Platform int
	Message  string
	Topic    string
	Data     map[string]string
}

// Gateway records the notifications that it accepts.
type Gateway struct {
	// URL is the value for PUSH_GATEWAY_URL.
	URL string

	mutex         sync.Mutex
	notifications []Notification
	requestCount  int
	override      http.HandlerFunc
}

// StartGateway starts a Gateway that stops when the test ends.
func StartGateway(t testing.TB) *Gateway {
	t.Helper()
	gateway := &Gateway{}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", gateway.handlePush)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	gateway.URL = server.URL
	return gateway
}

// Override makes handler answer in place of the gateway, until it is called with nil.
func (g *Gateway) Override(handler http.HandlerFunc) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.override = handler
}

// DropConnection is an override for a gateway that is down.
func DropConnection(http.ResponseWriter, *http.Request) {
	panic(http.ErrAbortHandler)
}

// ReportFailure returns an override that answers 200 with a failed delivery in the logs.
func ReportFailure(reason string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		writeResponse(w, 1, []map[string]string{{"type": "failed-push", "error": reason}})
	}
}

// CountRequests returns the number of requests so far, including overridden ones.
func (g *Gateway) CountRequests() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.requestCount
}

// ListNotifications returns the notifications accepted so far, oldest first.
func (g *Gateway) ListNotifications() []Notification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.notifications)
}

// WaitForNotifications waits until at least count notifications were accepted, and returns them.
func (g *Gateway) WaitForNotifications(t testing.TB, count int) []Notification {
	t.Helper()
	require.Eventually(t, func() bool { return len(g.ListNotifications()) >= count },
		waitTimeout, 10*time.Millisecond, "fewer than %d notifications arrived", count)
	return g.ListNotifications()
}

func (g *Gateway) handlePush(w http.ResponseWriter, r *http.Request) {
	var body struct{ Notifications []Notification }
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	g.mutex.Lock()
	g.requestCount++
	override := g.override
	if override == nil {
		g.notifications = append(g.notifications, body.Notifications...)
	}
	g.mutex.Unlock()

	if override != nil {
		override(w, r)
		return
	}
	writeResponse(w, len(body.Notifications), []map[string]string{})
}

func writeResponse(w http.ResponseWriter, count int, logs []map[string]string) {
	_ = json.NewEncoder(w).Encode(map[string]any{"counts": count, "logs": logs, "success": "ok"})
}
