// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const jwtSecretMinBytes = 32

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32         `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty"`
	MediaDirectory         string        `env:"MEDIA_DIR,notEmpty"`
	HTTPAddress            string        `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddress         string        `env:"METRICS_ADDR"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES"`
	AuthRateLimitPerMinute int           `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	AccessTokenLifetime    time.Duration `env:"ACCESS_TOKEN_LIFETIME" envDefault:"15m"`
	LogLevel               slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	SMTPURL                string        `env:"SMTP_URL"`
	MailFrom               string        `env:"MAIL_FROM" envDefault:"Roundmate <no-reply@localhost>"`
	PushGatewayURL         string        `env:"PUSH_GATEWAY_URL"`
}

// Parse reads environment. Its error names each missing or invalid variable.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return Config{}, nameVariables(aggregate.Errors)
	}
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, config.validate()
}

// nameVariables replaces the field name in each parse error with the name of its variable.
func nameVariables(problems []error) error {
	for index, problem := range problems {
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			problems[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return errors.Join(problems...)
}

func (c Config) validate() error {
	var problems []error
	if len(c.JWTSecret) < jwtSecretMinBytes {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d bytes", jwtSecretMinBytes))
	}
	if c.DatabaseMaxConnections < 1 {
		problems = append(problems, errors.New("DATABASE_MAX_CONNECTIONS must be at least 1"))
	}
	if c.AuthRateLimitPerMinute < 1 {
		problems = append(problems, errors.New("AUTH_RATE_LIMIT_PER_MINUTE must be at least 1"))
	}
	if c.AccessTokenLifetime < time.Second {
		problems = append(problems, errors.New("ACCESS_TOKEN_LIFETIME must be at least 1s"))
	}
	return errors.Join(problems...)
}
