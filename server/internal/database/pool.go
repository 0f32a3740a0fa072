// Package database holds the migrations, the queries and their sqlc output.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	connectTimeout         = 5 * time.Second
	statementTimeout       = 10 * time.Second
	idleTransactionTimeout = 30 * time.Second
)

// Open returns a pool that connects on first use. tracer may be nil.
func Open(ctx context.Context, url string, maxConnections int32, tracer pgx.QueryTracer) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = maxConnections
	config.ConnConfig.Tracer = tracer
	config.ConnConfig.ConnectTimeout = connectTimeout
	parameters := config.ConnConfig.RuntimeParams
	// Compiling a plan takes longer than any query here runs.
	parameters["jit"] = "off"
	parameters["statement_timeout"] = strconv.FormatInt(statementTimeout.Milliseconds(), 10)
	parameters["idle_in_transaction_session_timeout"] = strconv.FormatInt(idleTransactionTimeout.Milliseconds(), 10)
	return pgxpool.NewWithConfig(ctx, config)
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, overloaded or too slow.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		code := serverError.Code
		return strings.HasPrefix(code, "08") || strings.HasPrefix(code, "53") || strings.HasPrefix(code, "57")
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, io.ErrUnexpectedEOF)
}
