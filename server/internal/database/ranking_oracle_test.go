package database_test

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmate/server/internal/domain"
)

// This file states the matching rules in plain Go, independently of the SQL.

type location struct {
	Lat, Lng    float64
	CountryCode string
}

type member struct {
	ID                    uuid.UUID
	Kind                  domain.ProfileKind
	Status                domain.ProfileStatus
	IsSuspended           bool
	CreatedAt             time.Time
	Industries            []domain.Industry
	CooperationModels     []domain.CooperationModel
	Communities           []domain.Community
	Location              *location
	Words                 []word
	Stage                 domain.Stage
	FundingSoughtEur      int64
	Stages                []domain.Stage
	TicketMinEur          int64
	TicketMaxEur          int64
	IsOpenToAllIndustries bool
	// Previous is the state before an edit that followed the swipes, if there was one.
	Previous *member
}

// word is a text as members type it, and without case, accents and punctuation.
type word struct {
	Typed  string
	Folded []string
}

type swipe struct {
	Decision domain.SwipeDecision
	Age      time.Duration
}

// relation is what happened between the viewer and one other member.
type relation struct {
	Outbound, Inbound *swipe
	IsSeparated       bool
}

type scenario struct {
	Viewer    member
	Others    []member
	Relations map[uuid.UUID]relation
	Filter    domain.Filter
	Keyword   []word
}

// rankedMember is the part of a suggestion that the ranking decides.
type rankedMember struct {
	ID                uuid.UUID
	CreatedAt         int64
	Score             int
	Breakdown         domain.ScoreBreakdown
	DistanceKm        *int
	SharedCommunities []domain.Community
}

func (m member) isStartup() bool { return m.Kind == domain.ProfileKindStartup }

func (s scenario) listSuggestions() []rankedMember {
	return s.rankMembers(s.passesFilter)
}

func (s scenario) listInboundLikes() []rankedMember {
	return s.rankMembers(func(candidate member) bool {
		inbound := s.Relations[candidate.ID].Inbound
		return inbound != nil && inbound.Decision == domain.SwipeDecisionLike
	})
}

func (s scenario) rankMembers(isSelected func(member) bool) []rankedMember {
	ranked := []rankedMember{}
	for _, candidate := range s.Others {
		if s.isEligible(candidate) && isSelected(candidate) {
			ranked = append(ranked, rankMember(s.Viewer, candidate))
		}
	}
	slices.SortFunc(ranked, func(first, second rankedMember) int {
		return cmp.Or(
			cmp.Compare(second.Score, first.Score),
			cmp.Compare(second.CreatedAt, first.CreatedAt),
			bytes.Compare(first.ID[:], second.ID[:]),
		)
	})
	return ranked
}

func (s scenario) isEligible(candidate member) bool {
	history := s.Relations[candidate.ID]
	isSwiped := history.Outbound != nil &&
		(history.Outbound.Decision == domain.SwipeDecisionLike || history.Outbound.Age < 90*24*time.Hour)
	return candidate.isStartup() != s.Viewer.isStartup() && candidate.Status == domain.ProfileStatusLive &&
		!candidate.IsSuspended && !isSwiped && !history.IsSeparated
}

func (s scenario) passesFilter(candidate member) bool {
	filter := s.Filter
	stages, minEur, maxEur := candidate.Stages, candidate.TicketMinEur, candidate.TicketMaxEur
	isGeneralist := candidate.IsOpenToAllIndustries
	if candidate.isStartup() {
		stages, minEur, maxEur = []domain.Stage{candidate.Stage}, candidate.FundingSoughtEur, candidate.FundingSoughtEur
		isGeneralist = false
	}
	return (len(filter.Industries) == 0 || isGeneralist || len(intersect(filter.Industries, candidate.Industries)) > 0) &&
		(len(filter.Stages) == 0 || len(intersect(filter.Stages, stages)) > 0) &&
		(filter.AmountMinEur == nil || maxEur >= *filter.AmountMinEur) &&
		(filter.AmountMaxEur == nil || minEur <= *filter.AmountMaxEur) &&
		(filter.CooperationModel == nil || slices.Contains(candidate.CooperationModels, *filter.CooperationModel)) &&
		(filter.CommunityID == nil || slices.ContainsFunc(candidate.Communities, func(community domain.Community) bool {
			return community.ID == *filter.CommunityID
		})) &&
		(len(filter.CountryCodes) == 0 || candidate.Location != nil && slices.Contains(filter.CountryCodes, candidate.Location.CountryCode)) &&
		(filter.RadiusKm == nil || s.Viewer.Location == nil ||
			candidate.Location != nil && computeDistanceKm(*s.Viewer.Location, *candidate.Location) <= float64(*filter.RadiusKm)) &&
		matchesKeyword(s.Keyword, candidate.Words)
}

func matchesKeyword(keyword, text []word) bool {
	for _, prefix := range listFoldedWords(keyword) {
		if !slices.ContainsFunc(listFoldedWords(text), func(folded string) bool {
			return folded == prefix || len(prefix) > 2 && strings.HasPrefix(folded, prefix)
		}) {
			return false
		}
	}
	return true
}

func listFoldedWords(words []word) []string {
	var folded []string
	for _, current := range words {
		folded = append(folded, current.Folded...)
	}
	return folded
}

func rankMember(viewer, candidate member) rankedMember {
	points := computeScore(viewer, candidate)
	if candidate.isStartup() {
		points = computeScore(candidate, viewer)
	}
	ranked := rankedMember{
		ID:                candidate.ID,
		CreatedAt:         candidate.CreatedAt.UnixMilli(),
		Score:             points.Industry + points.Stage + points.Amount + points.Community + points.Cooperation,
		Breakdown:         points,
		SharedCommunities: intersect(allCommunities, intersect(viewer.Communities, candidate.Communities)),
	}
	if viewer.Location != nil && candidate.Location != nil {
		ranked.DistanceKm = new(int(math.Round(computeDistanceKm(*viewer.Location, *candidate.Location))))
	}
	return ranked
}

func computeScore(startup, investor member) domain.ScoreBreakdown {
	var points domain.ScoreBreakdown
	points.Industry = 30 * len(intersect(startup.Industries, investor.Industries)) / len(startup.Industries)
	if slices.Contains(investor.Stages, startup.Stage) {
		points.Stage = 25
	}
	sought, ticketMin, ticketMax := float64(startup.FundingSoughtEur), float64(investor.TicketMinEur), float64(investor.TicketMaxEur)
	switch {
	case ticketMin <= sought && sought <= ticketMax:
		points.Amount = 25
	case 0.5*ticketMin <= sought && sought <= 1.5*ticketMax:
		points.Amount = 13
	}
	if len(intersect(startup.Communities, investor.Communities)) > 0 {
		points.Community = 10
	}
	if modelCount := len(startup.CooperationModels); modelCount > 0 {
		sharedCount := len(intersect(startup.CooperationModels, investor.CooperationModels))
		points.Cooperation = int(math.Round(10 * float64(sharedCount) / float64(modelCount)))
	}
	return points
}

func computeDistanceKm(from, to location) float64 {
	const radiansPerDegree = math.Pi / 180
	haversine := func(degrees float64) float64 { return (1 - math.Cos(degrees*radiansPerDegree)) / 2 }
	sum := haversine(to.Lat-from.Lat) +
		math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*haversine(to.Lng-from.Lng)
	return 2 * 6371 * math.Asin(math.Sqrt(min(sum, 1)))
}

// intersect keeps the order of first.
func intersect[T comparable](first, second []T) []T {
	shared := []T{}
	for _, value := range first {
		if slices.Contains(second, value) {
			shared = append(shared, value)
		}
	}
	return shared
}
