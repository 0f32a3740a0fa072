package service

import (
	"context"
	"errors"
	"io/fs"
	"time"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
	"roundmate/server/internal/media"
	"roundmate/server/internal/ratelimit"
)

const (
	unreferencedMediaLifetime  = 30 * 24 * time.Hour
	unreferencedMediaBatchSize = 5000
)

// uploadLimit applies per account.
var uploadLimit = ratelimit.Limit{Count: 100, Period: time.Hour}

// Image is an open image file. The receiver closes it.
type Image struct {
	File        fs.File
	ContentType string
	ByteCount   int64
}

// UploadMedia converts and stores an image.
func (s *Service) UploadMedia(ctx context.Context, userID uuid.UUID, content []byte) (domain.Media, error) {
	if err := s.limiter.Allow(ctx, "upload:"+userID.String(), uploadLimit); err != nil {
		return domain.Media{}, err
	}
	files, err := media.Convert(ctx, content)
	if err != nil {
		return domain.Media{}, err
	}
	// The row comes first, so that a crash leaves no file that the clean-up cannot find.
	id := uuid.New()
	err = s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		return tx.CreateMedia(ctx, database.CreateMediaParams{ID: id, OwnerID: userID, ContentType: media.ContentType, CreatedAt: tx.now})
	})
	if err != nil {
		return domain.Media{}, err
	}
	if err := s.mediaStore.Save(id, files); err != nil {
		return domain.Media{}, errors.Join(domain.ErrUnavailable, err, s.DeleteMedia(ctx, userID, id))
	}
	// If the account was deleted meanwhile, its removal job may have run before the files existed.
	if _, err := s.queries.GetMedia(ctx, id); err != nil {
		return domain.Media{}, errors.Join(replaceNoRows(err, domain.ErrUnauthorized), s.mediaStore.Remove(id))
	}
	return domain.Media{ID: id, URL: domain.BuildMediaURL(id)}, nil
}

// OpenMedia opens one size of an image. Knowing the id is the authorization.
func (s *Service) OpenMedia(ctx context.Context, id uuid.UUID, size domain.ImageSize) (Image, error) {
	row, err := s.queries.GetMedia(ctx, id)
	if err != nil {
		return Image{}, replaceNoRows(err, domain.ErrNotFound)
	}
	file, err := s.mediaStore.Open(id, size)
	if err != nil {
		return Image{}, err
	}
	info, err := file.Stat()
	if err != nil {
		return Image{}, errors.Join(err, file.Close())
	}
	return Image{File: file, ContentType: row.ContentType, ByteCount: info.Size()}, nil
}

// DeleteMedia removes an own image that the profile does not reference.
func (s *Service) DeleteMedia(ctx context.Context, userID, id uuid.UUID) error {
	return s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		return tx.removeUnreferencedImage(ctx, userID, id)
	})
}

// RemoveUnreferencedMedia removes a batch of the uploads that no profile has referenced for 30 days.
func (s *Service) RemoveUnreferencedMedia(ctx context.Context) error {
	rows, err := s.queries.ListUnreferencedMedia(ctx, database.ListUnreferencedMediaParams{
		CreatedBefore: s.now().Add(-unreferencedMediaLifetime), RowLimit: unreferencedMediaBatchSize,
	})
	if err != nil {
		return err
	}
	for _, row := range rows {
		err := s.inTransaction(ctx, func(tx *transaction) error {
			if err := tx.lockAccount(ctx, row.OwnerID); err != nil {
				return err
			}
			return tx.removeUnreferencedImage(ctx, row.OwnerID, row.ID)
		})
		// The owner may have used or deleted the image since it was listed.
		if err != nil && !errors.Is(err, domain.ErrMediaInUse) && !errors.Is(err, domain.ErrNotFound) {
			return err
		}
	}
	return nil
}

// removeUnreferencedImage requires the lock on the account of ownerID.
func (tx *transaction) removeUnreferencedImage(ctx context.Context, ownerID, id uuid.UUID) error {
	row, err := tx.GetMedia(ctx, id)
	if err != nil {
		return replaceNoRows(err, domain.ErrNotFound)
	}
	if row.OwnerID != ownerID {
		return domain.ErrNotFound
	}
	if row.IsInUse {
		return domain.ErrMediaInUse
	}
	return tx.removeMedia(ctx, []uuid.UUID{id})
}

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
