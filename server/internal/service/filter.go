package service

import (
	"context"

	"github.com/google/uuid"

	"roundmate/server/internal/database"
	"roundmate/server/internal/domain"
)

// GetFilter returns the stored filter of userID, or the empty filter.
func (s *Service) GetFilter(ctx context.Context, userID uuid.UUID) (domain.Filter, error) {
	stored, err := s.queries.GetFilter(ctx, userID)
	return buildFilter(stored), replaceNoRows(err, nil)
}

// PutFilter replaces the stored filter of userID.
func (s *Service) PutFilter(ctx context.Context, userID uuid.UUID, input domain.FilterInput) (domain.Filter, error) {
	if err := input.Normalize(); err != nil {
		return domain.Filter{}, err
	}
	row := database.Filter{
		OwnerID:          userID,
		Industries:       *input.Industries,
		Stages:           *input.Stages,
		RadiusKm:         input.RadiusKm,
		AmountMinEur:     input.AmountMinEur,
		AmountMaxEur:     input.AmountMaxEur,
		CooperationModel: input.CooperationModel,
		CommunityID:      input.CommunityID,
		CountryCodes:     *input.CountryCodes,
		Keyword:          input.Keyword,
	}
	err := s.inTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockOwnAccount(ctx, userID); err != nil {
			return err
		}
		if err := tx.checkFilterCommunity(ctx, userID, input.CommunityID); err != nil {
			return err
		}
		return tx.UpsertFilter(ctx, database.UpsertFilterParams(row))
	})
	return buildFilter(row), err
}

func (tx *transaction) checkFilterCommunity(ctx context.Context, userID uuid.UUID, communityID *uuid.UUID) error {
	if communityID == nil {
		return nil
	}
	isMember, err := tx.IsCommunityMember(ctx, database.IsCommunityMemberParams{ProfileID: userID, CommunityID: *communityID})
	if err == nil && !isMember {
		return domain.NewFieldError("communityId", domain.FieldErrorCodeInvalid)
	}
	return err
}

// buildFilter returns empty lists for the zero value of row.
func buildFilter(row database.Filter) domain.Filter {
	return domain.Filter{
		Industries:       append([]domain.Industry{}, row.Industries...),
		Stages:           append([]domain.Stage{}, row.Stages...),
		RadiusKm:         row.RadiusKm,
		AmountMinEur:     row.AmountMinEur,
		AmountMaxEur:     row.AmountMaxEur,
		CooperationModel: row.CooperationModel,
		CommunityID:      row.CommunityID,
		CountryCodes:     append([]string{}, row.CountryCodes...),
		Keyword:          row.Keyword,
	}
}
