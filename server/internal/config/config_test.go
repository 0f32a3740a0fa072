package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://database", "REDIS_URL": "redis://redis",
		"JWT_SECRET": strings.Repeat("s", 32), "MEDIA_DIR": "media",
	}
}

func TestParseNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Parse(map[string]string{"MEDIA_DIR": ""})

	for variable := range buildEnvironment() {
		assert.ErrorContains(t, err, variable)
	}
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"JWT_SECRET":                 strings.Repeat("s", 31),
		"AUTH_RATE_LIMIT_PER_MINUTE": "many",
		"DATABASE_MAX_CONNECTIONS":   "0",
		"ACCESS_TOKEN_LIFETIME":      "0s",
		"LOG_LEVEL":                  "verbose",
	} {
		environment := buildEnvironment()
		environment[variable] = value
		_, err := config.Parse(environment)
		assert.ErrorContains(t, err, variable)
	}
}

func TestDefaultsTrustNoProxyAndExposeNoMetrics(t *testing.T) {
	settings, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.MetricsAddress)
}

func TestTrustedProxiesMayBeSeparatedWithSpaces(t *testing.T) {
	environment := buildEnvironment()
	environment["TRUSTED_PROXIES"] = "192.0.2.1, 198.51.100.0/24"

	settings, err := config.Parse(environment)

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, settings.TrustedProxies)
}
