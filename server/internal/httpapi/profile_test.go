package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

func TestStoredProfileEqualsInput(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	assert.Equal(t, "Voltaic", apitest.Decode[domain.OwnProfile](s.NewStartup().Get("/profile"), 200).Name)
	assert.NotNil(t, apitest.Decode[domain.OwnProfile](s.NewInvestor().Get("/profile"), 200).Investor)
	s.Anonymous().Post("/auth/signup", domain.Credentials{Email: "a@example.com", Password: "12345678"}).RequireStatus(201)
}
