package database_test

import (
	"encoding/binary"
	"math"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"
	"pgregory.net/rapid"

	"roundmate/server/internal/domain"
)

// Values come from small pools, so that ties, overlaps and exact boundaries are frequent.
var (
	industryPool = []domain.Industry{
		domain.IndustryAiData, domain.IndustryFintech, domain.IndustryClimate, domain.IndustryEnergy, domain.IndustryWeb3,
	}
	allStages = []domain.Stage{
		domain.StageIdea, domain.StagePreSeed, domain.StageSeed, domain.StageSeriesA, domain.StageSeriesBPlus,
	}
	allCooperationModels = []domain.CooperationModel{
		domain.CooperationModelEquity, domain.CooperationModelPilot, domain.CooperationModelCoDevelopment,
		domain.CooperationModelMentoring, domain.CooperationModelDistribution, domain.CooperationModelLicensing,
		domain.CooperationModelAcquisition,
	}
	// allCommunities is ordered by name.
	allCommunities = []domain.Community{
		{ID: uuid.UUID{3}, Name: "Alpha"}, {ID: uuid.UUID{1}, Name: "Beta"}, {ID: uuid.UUID{2}, Name: "Gamma"},
	}
	amountPool  = []int64{0, 1, 2, 3, 499, 500, 1000, 1001, 1500, 1501, 2000, 666_666_667, domain.AmountMaxEur}
	countryPool = []string{"DE", "AT", "FJ"}
	// centerPool holds Berlin, both sides of the antimeridian, and the surroundings of both poles.
	centerPool = []location{{Lat: 52.52, Lng: 13.4}, {Lat: -16.8, Lng: 179.9}, {Lat: 65, Lng: -180}, {Lat: 89.8}, {Lat: -87.5, Lng: 90}}
	wordPool   = []word{
		{"Solar", []string{"solar"}},
		{"sol", []string{"sol"}},
		{"So", []string{"so"}},
		{"ZÜRICH", []string{"zurich"}},
		{"zür", []string{"zur"}},
		{"Gießen", []string{"giessen"}},
		{"B2B/SaaS", []string{"b2b", "saas"}},
		{"saas", []string{"saas"}},
		{"&!", nil},
	}
	swipeAgePool = []time.Duration{0, domain.PassLifetime - time.Millisecond, domain.PassLifetime, 2 * domain.PassLifetime}
)

// drawScenario lets rapid choose and shrink the size, the seed and the filters in use. Uniform draws
// fill in the rest, because rapid favours the first values of a pool.
func drawScenario(t *rapid.T) scenario {
	random := generator{rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0))}
	center := pickOne(random, centerPool)
	isStartup := rapid.Bool().Draw(t, "isStartup")
	result := scenario{Viewer: random.buildMember(isStartup, center), Relations: map[uuid.UUID]relation{}}
	result.Viewer.IsSuspended = false
	for range 10 * rapid.IntRange(1, 8).Draw(t, "otherCountInTens") {
		other := random.buildMember(isStartup == random.isTrue(0.1), center)
		result.Others = append(result.Others, other)
		result.Relations[other.ID] = relation{
			Outbound: random.buildSwipe(0.2), Inbound: random.buildSwipe(0.5), IsSeparated: random.isTrue(0.05),
		}
	}
	filterNames := rapid.SampledFrom([]string{
		"industries", "stages", "radius", "amountMin", "amountMax", "cooperationModel", "community", "countries", "keyword",
	})
	for _, name := range rapid.SliceOfN(filterNames, 0, 3).Draw(t, "filters") {
		random.setFilter(&result, name)
	}
	return result
}

type generator struct {
	*rand.Rand
}

func (g generator) isTrue(probability float64) bool { return g.Float64() < probability }

func pickOne[T any](g generator, pool []T) T { return pool[g.IntN(len(pool))] }

func pickSubset[T any](g generator, pool []T, minCount, maxCount int) []T {
	subset := []T{}
	for _, index := range g.Perm(len(pool))[:minCount+g.IntN(maxCount-minCount+1)] {
		subset = append(subset, pool[index])
	}
	return subset
}

func (g generator) buildMember(isStartup bool, center location) member {
	firstAmount, secondAmount := pickOne(g, amountPool), pickOne(g, amountPool)
	result := member{
		Kind:                  pickOne(g, []domain.ProfileKind{domain.ProfileKindInvestor, domain.ProfileKindCorporate}),
		Status:                domain.ProfileStatusLive,
		IsSuspended:           g.isTrue(0.05),
		CreatedAt:             time.UnixMilli(1_700_000_000_000 + g.Int64N(4)),
		Industries:            pickSubset(g, industryPool, 1, domain.IndustryMaxCount),
		CooperationModels:     pickSubset(g, allCooperationModels, 0, pickOne(g, []int{1, 4, 7})),
		Communities:           pickSubset(g, allCommunities, 0, pickOne(g, []int{0, 1, 3})),
		Words:                 pickSubset(g, wordPool, 1, 4),
		Stage:                 pickOne(g, allStages),
		FundingSoughtEur:      firstAmount,
		Stages:                pickSubset(g, allStages, 1, pickOne(g, []int{2, 5})),
		TicketMinEur:          min(firstAmount, secondAmount),
		TicketMaxEur:          max(firstAmount, secondAmount),
		IsOpenToAllIndustries: g.isTrue(0.2),
	}
	binary.BigEndian.PutUint64(result.ID[:], g.Uint64())
	if isStartup {
		result.Kind = domain.ProfileKindStartup
	}
	if g.isTrue(0.1) {
		result.Status = pickOne(g, []domain.ProfileStatus{domain.ProfileStatusPaused, domain.ProfileStatusDraft})
	}
	if g.isTrue(0.1) {
		result.TicketMinEur, result.TicketMaxEur = 0, 0
	}
	if g.isTrue(0.85) {
		result.Location = g.buildLocation(center)
	}
	if g.isTrue(0.3) {
		previous := g.buildMember(isStartup, center)
		previous.ID, previous.Kind, previous.CreatedAt = result.ID, result.Kind, result.CreatedAt
		result.Previous = &previous
	}
	return result
}

func (g generator) buildLocation(center location) *location {
	spreadDegrees := pickOne(g, []float64{0.1, 0.5, 2})
	lngSpreadDegrees := spreadDegrees / math.Cos(center.Lat*math.Pi/180)
	return &location{
		Lat:         max(-90, min(90, center.Lat+spreadDegrees*(2*g.Float64()-1))),
		Lng:         math.Remainder(center.Lng+lngSpreadDegrees*(2*g.Float64()-1), 360),
		CountryCode: pickOne(g, countryPool),
	}
}

func (g generator) buildSwipe(probability float64) *swipe {
	if !g.isTrue(probability) {
		return nil
	}
	decisions := []domain.SwipeDecision{domain.SwipeDecisionLike, domain.SwipeDecisionPass}
	return &swipe{Decision: pickOne(g, decisions), Age: pickOne(g, swipeAgePool)}
}

func (g generator) setFilter(result *scenario, name string) {
	filter := &result.Filter
	switch name {
	case "industries":
		filter.Industries = pickSubset(g, industryPool, 1, 3)
	case "stages":
		filter.Stages = pickSubset(g, allStages, 1, 3)
	case "radius":
		filter.RadiusKm = new(pickOne(g, []domain.RadiusKm{10, 25, 50, 100, 250}))
	case "amountMin":
		filter.AmountMinEur = new(pickOne(g, amountPool[:8]))
	case "amountMax":
		filter.AmountMaxEur = new(pickOne(g, amountPool[7:]))
	case "cooperationModel":
		filter.CooperationModel = new(pickOne(g, allCooperationModels))
	case "community":
		result.Viewer.Communities = pickSubset(g, allCommunities, 1, 3)
		filter.CommunityID = &result.Viewer.Communities[0].ID
	case "countries":
		filter.CountryCodes = pickSubset(g, countryPool, 1, 2)
	case "keyword":
		result.Keyword = pickSubset(g, wordPool, 1, 2)
		filter.Keyword = new(joinWords(result.Keyword))
	}
}

func joinWords(words []word) string {
	var typed []string
	for _, current := range words {
		typed = append(typed, current.Typed)
	}
	return strings.Join(typed, " ")
}
