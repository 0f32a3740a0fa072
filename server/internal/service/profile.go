package service

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// GetOwnProfile returns the profile of userID, with its coordinates.
func (s *Service) GetOwnProfile(ctx context.Context, userID uuid.UUID) (domain.OwnProfile, error) {
	return loadOwnProfile(ctx, s.queries, userID)
}

// PutProfile creates or replaces the profile of userID, and removes the images that it replaces.
func (s *Service) PutProfile(ctx context.Context, userID uuid.UUID, input domain.ProfileInput) (domain.OwnProfile, error) {
	var profile domain.OwnProfile
	err := s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		previous, err := tx.findProfile(ctx, userID)
		if err != nil {
			return err
		}
		if err := tx.normalizeProfile(ctx, userID, previous, &input); err != nil {
			return err
		}
		row := buildProfileRow(tx, userID, input)
		if err := tx.storeProfile(ctx, row, input); err != nil {
			return err
		}
		keptIDs := listImageIDs(row.LogoID, row.PhotoIds)
		replacedIDs := slices.DeleteFunc(listImageIDs(previous.LogoID, previous.PhotoIds), func(id uuid.UUID) bool {
			return slices.Contains(keptIDs, id)
		})
		if err := tx.removeMedia(ctx, replacedIDs); err != nil {
			return err
		}
		profile, err = loadOwnProfile(ctx, tx.Queries, userID)
		return err
	})
	return profile, err
}

// findProfile returns the zero value for an account without a profile.
func (tx *transaction) findProfile(ctx context.Context, id uuid.UUID) (database.Profile, error) {
	profile, err := tx.GetProfileRow(ctx, id)
	return profile, replaceNoRows(err, nil)
}

// normalizeProfile cleans input, and also applies the rules that depend on stored data.
func (tx *transaction) normalizeProfile(ctx context.Context, userID uuid.UUID, previous database.Profile, input *domain.ProfileInput) error {
	ownedIDs, err := tx.ListOwnedMediaIDs(ctx, userID)
	if err != nil {
		return err
	}
	fields := input.Clean()
	if previous.HasBeenLive && previous.Kind != input.Kind {
		fields.Add("kind", domain.FieldErrorCodeImmutable)
	}
	checkOwnership := func(path, url string) {
		if !slices.Contains(ownedIDs, domain.ParseMediaURL(url)) {
			fields.Add(path, domain.FieldErrorCodeUnknownMedia)
		}
	}
	if input.LogoURL != nil {
		checkOwnership("logoUrl", *input.LogoURL)
	}
	for index := range min(len(input.PhotoUrls), domain.PhotoMaxCount) {
		checkOwnership(fmt.Sprintf("photoUrls.%d", index), input.PhotoUrls[index])
	}
	return fields.Err()
}

func buildProfileRow(tx *transaction, userID uuid.UUID, input domain.ProfileInput) database.UpsertProfileParams {
	row := database.UpsertProfileParams{
		ID:                userID,
		Kind:              input.Kind,
		Status:            input.Status,
		HasBeenLive:       input.Status != domain.ProfileStatusDraft,
		Name:              input.Name,
		Tagline:           input.Tagline,
		City:              input.City,
		CountryCode:       input.CountryCode,
		Lat:               input.Lat,
		Lng:               input.Lng,
		Industries:        input.Industries,
		CooperationModels: input.CooperationModels,
		Website:           input.Website,
		PhotoIds:          make([]uuid.UUID, len(input.PhotoUrls)),
		Now:               tx.now,
	}
	if input.LogoURL != nil {
		row.LogoID = new(domain.ParseMediaURL(*input.LogoURL))
	}
	for index, url := range input.PhotoUrls {
		row.PhotoIds[index] = domain.ParseMediaURL(url)
	}
	return row
}

func (tx *transaction) storeProfile(ctx context.Context, row database.UpsertProfileParams, input domain.ProfileInput) error {
	if err := tx.UpsertProfile(ctx, row); err != nil {
		return err
	}
	if err := tx.DeleteProfileDetails(ctx, row.ID); err != nil {
		return err
	}
	if input.Startup != nil {
		return tx.storeStartupDetails(ctx, row.ID, *input.Startup)
	}
	return tx.CreateInvestorDetails(ctx, database.CreateInvestorDetailsParams{
		ProfileID:             row.ID,
		Stages:                input.Investor.Stages,
		TicketMinEur:          input.Investor.TicketMinEur,
		TicketMaxEur:          input.Investor.TicketMaxEur,
		Portfolio:             input.Investor.Portfolio,
		Thesis:                *input.Investor.Thesis,
		IsOpenToAllIndustries: *input.Investor.IsOpenToAllIndustries,
	})
}

func (tx *transaction) storeStartupDetails(ctx context.Context, profileID uuid.UUID, details domain.StartupDetails) error {
	err := tx.CreateStartupDetails(ctx, database.CreateStartupDetailsParams{
		ProfileID: profileID, Stage: details.Stage, FundingSoughtEur: details.FundingSoughtEur, BusinessModel: details.BusinessModel,
	})
	if err != nil {
		return err
	}
	for position, founder := range details.Founders {
		err := tx.CreateFounder(ctx, database.CreateFounderParams{
			ProfileID: profileID, Position: int32(position), Name: founder.Name, Role: founder.Role, Bio: founder.Bio,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func listImageIDs(logoID *uuid.UUID, photoIDs []uuid.UUID) []uuid.UUID {
	ids := slices.Clone(photoIDs)
	if logoID != nil {
		ids = append(ids, *logoID)
	}
	return domain.Deduplicate(ids)
}
