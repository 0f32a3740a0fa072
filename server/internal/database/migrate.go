package database

import (
	"context"
	"database/sql"
	"embed"
	"fmt"
	"io/fs"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the database/sql driver that goose needs.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// Migrations holds the SQL files under migrations/.
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate applies the pending migrations. An advisory lock lets several processes start together.
func Migrate(ctx context.Context, url string) error {
	files, err := fs.Sub(Migrations, "migrations")
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return err
	}
	connection, err := sql.Open("pgx", url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	defer connection.Close()

	provider, err := goose.NewProvider(goose.DialectPostgres, connection, files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	return nil
}
