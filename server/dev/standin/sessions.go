package main

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"log"
	"net/http"
	"strings"
	"sync"

	"github.com/google/uuid"
)

type session struct {
	UserID       uuid.UUID `json:"userId"`
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken"`

	email string
	ended <-chan struct{}
	end   func()
}

type sessionHandler func(w http.ResponseWriter, r *http.Request, current session)

type sessionStore struct {
	mutex          sync.Mutex
	byAccessToken  map[string]session
	byRefreshToken map[string]session
}

func newSessionStore() *sessionStore {
	return &sessionStore{byAccessToken: map[string]session{}, byRefreshToken: map[string]session{}}
}

// handleCredentials starts a session for any credentials. An address always has the same user id.
func (s *sessionStore) handleCredentials(status int) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var input struct{ Email string }
		if !readJSON(w, r, &input) {
			return
		}
		email := strings.ToLower(strings.TrimSpace(input.Email))
		lifetime, end := context.WithCancel(context.Background())
		userID := uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+email))
		writeJSON(w, status, s.issueTokens(session{UserID: userID, email: email, ended: lifetime.Done(), end: end}))
	}
}

// handleRefresh replaces both tokens. The previous ones are refused from then on.
func (s *sessionStore) handleRefresh(w http.ResponseWriter, r *http.Request) {
	var input struct{ RefreshToken string }
	if !readJSON(w, r, &input) {
		return
	}
	current, isKnown := s.revokeTokens(input.RefreshToken)
	if !isKnown {
		writeError(w, http.StatusUnauthorized, "unauthorized", "refreshToken is unknown")
		return
	}
	writeJSON(w, http.StatusOK, s.issueTokens(current))
}

func (s *sessionStore) handleLogOut(w http.ResponseWriter, r *http.Request) {
	var input struct{ RefreshToken string }
	if !readJSON(w, r, &input) {
		return
	}
	if current, isKnown := s.revokeTokens(input.RefreshToken); isKnown {
		current.end()
	}
	w.WriteHeader(http.StatusNoContent)
}

func handleAccount(w http.ResponseWriter, _ *http.Request, current session) {
	writeJSON(w, http.StatusOK, map[string]any{
		"email": current.email, "isEmailVerified": false, "notificationsEnabled": true, "language": "en",
	})
}

func (s *sessionStore) requireAccessToken(next sessionHandler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		s.mutex.Lock()
		current, isKnown := s.byAccessToken[strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")]
		s.mutex.Unlock()
		if !isKnown {
			writeError(w, http.StatusUnauthorized, "unauthorized", "access token is missing or unknown")
			return
		}
		next(w, r, current)
	}
}

func (s *sessionStore) issueTokens(current session) session {
	current.AccessToken, current.RefreshToken = rand.Text(), rand.Text()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.byAccessToken[current.AccessToken] = current
	s.byRefreshToken[current.RefreshToken] = current
	return current
}

func (s *sessionStore) revokeTokens(refreshToken string) (current session, isKnown bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	current, isKnown = s.byRefreshToken[refreshToken]
	delete(s.byAccessToken, current.AccessToken)
	delete(s.byRefreshToken, refreshToken)
	return current, isKnown
}

// readJSON decodes the request body into target. It answers 400 and returns false on failure.
func readJSON(w http.ResponseWriter, r *http.Request, target any) bool {
	err := json.NewDecoder(r.Body).Decode(target)
	if err != nil {
		writeError(w, http.StatusBadRequest, "validation_failed", err.Error())
	}
	return err == nil
}

func writeError(w http.ResponseWriter, status int, code, message string) {
	writeJSON(w, status, map[string]string{"code": code, "message": message})
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		log.Printf("write response: %v", err)
	}
}
