package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/database"
)

// GetRedisURL returns the Redis that all tests share. The database name separates their keys.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// NewDatabase returns the URL of an empty, migrated database that is dropped after the test.
func NewDatabase(t testing.TB) string {
	t.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres"))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	password, _ := server.User.Password()
	return pgtestdb.Custom(alwaysDrop{t}, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(server.Path, "/"),
		Options:                   cmp.Or(server.RawQuery, "sslmode=disable"),
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// alwaysDrop keeps pgtestdb from leaving the database of a failed test behind.
type alwaysDrop struct {
	testing.TB
}

func (alwaysDrop) Failed() bool { return false }

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(database.Migrations, "*.sql", "migrations")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}

// Exec runs a statement directly on the database.
func (s *Server) Exec(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the result of "SELECT count(*) FROM " + source.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}

// DumpTables returns the text of all rows, by table name.
func (s *Server) DumpTables() map[string]string {
	s.t.Helper()
	rows, _ := s.Pool.Query(s.t.Context(), "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'")
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)
	dump := map[string]string{}
	for _, table := range tables {
		var text string
		statement := "SELECT coalesce(string_agg(stored::text, ' ' ORDER BY stored::text), '') FROM " + table + " AS stored"
		require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), statement).Scan(&text))
		dump[table] = text
	}
	return dump
}

// FindTablesContaining returns the tables with a row that contains text in any letter case.
func (s *Server) FindTablesContaining(text string) []string {
	s.t.Helper()
	var tables []string
	for table, content := range s.DumpTables() {
		if strings.Contains(strings.ToLower(content), strings.ToLower(text)) {
			tables = append(tables, table)
		}
	}
	return tables
}

// QueryCount returns the number of statements that the server has run.
func (s *Server) QueryCount() int {
	return int(s.queryCounter.count.Load())
}

type queryCounter struct {
	count atomic.Int64
}

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
