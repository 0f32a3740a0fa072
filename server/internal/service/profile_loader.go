package service

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// loadProfiles returns the public fields of the profiles with the given ids, in one query. The
// caller decides who may read them.
func loadProfiles(ctx context.Context, queries *database.Queries, ids []uuid.UUID) (map[uuid.UUID]domain.Profile, error) {
	rows, err := queries.ListProfiles(ctx, ids)
	if err != nil {
		return nil, err
	}
	profiles := make(map[uuid.UUID]domain.Profile, len(rows))
	for _, row := range rows {
		if profiles[row.Profile.ID], err = buildProfile(row); err != nil {
			return nil, err
		}
	}
	return profiles, nil
}

func loadOwnProfile(ctx context.Context, queries *database.Queries, userID uuid.UUID) (domain.OwnProfile, error) {
	rows, err := queries.ListProfiles(ctx, []uuid.UUID{userID})
	if err != nil {
		return domain.OwnProfile{}, err
	}
	if len(rows) == 0 {
		return domain.OwnProfile{}, domain.ErrNotFound
	}
	profile, err := buildProfile(rows[0])
	return profile.WithLocation(rows[0].Profile.Lat, rows[0].Profile.Lng), err
}

func buildProfile(row database.ListProfilesRow) (domain.Profile, error) {
	stored := row.Profile
	profile := domain.Profile{
		ID:                stored.ID,
		Kind:              stored.Kind,
		Status:            stored.Status,
		Name:              stored.Name,
		Tagline:           stored.Tagline,
		City:              stored.City,
		CountryCode:       stored.CountryCode,
		Industries:        stored.Industries,
		CooperationModels: stored.CooperationModels,
		Website:           stored.Website,
		LogoURL:           domain.BuildOptionalMediaURL(stored.LogoID),
		PhotoUrls:         make([]string, len(stored.PhotoIds)),
		CreatedAt:         stored.CreatedAt.UnixMilli(),
		UpdatedAt:         stored.UpdatedAt.UnixMilli(),
	}
	for index, id := range stored.PhotoIds {
		profile.PhotoUrls[index] = domain.BuildMediaURL(id)
	}
	if stored.Website != nil && row.EmailVerifiedAt != nil {
		profile.VerifiedDomain = domain.FindVerifiedDomain(*stored.Website, *row.Email)
	}
	var err error
	switch {
	case row.Startup != nil:
		err = json.Unmarshal(row.Startup, &profile.Startup)
	case row.Investor != nil:
		err = json.Unmarshal(row.Investor, &profile.Investor)
	}
	if err != nil {
		return domain.Profile{}, fmt.Errorf("decode the details of profile %s: %w", stored.ID, err)
	}
	return profile, nil
}
