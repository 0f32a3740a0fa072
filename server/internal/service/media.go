package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/domain"
)

// removeMedia deletes the rows of images, which ends access to them, and leaves the files to a job.
func (tx *transaction) removeMedia(ctx context.Context, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	if err := tx.DeleteMedia(ctx, ids); err != nil {
		return err
	}
	return tx.addJob(ctx, domain.JobRemoveMedia, domain.RemoveMediaPayload{MediaIDs: ids}, tx.now)
}
