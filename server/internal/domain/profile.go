package domain

import (
	"fmt"
	"math"
)

// A coordinate of a smaller magnitude is stored as 0. Its square in the haversine formula can
// underflow, which PostgreSQL reports as an error.
const coordinateEpsilon = 1e-9

// Normalize cleans and validates the input.
func (in *ProfileInput) Normalize() error {
	return in.Clean().Err()
}

// Clean is Normalize for a caller that adds the errors of rules that depend on stored data.
func (in *ProfileInput) Clean() FieldErrors {
	fields := FieldErrors{}
	if in.Status == ProfileStatusDeleted {
		fields.Add("status", FieldErrorCodeInvalid)
	}
	fields.CleanLine("name", &in.Name, NameMinLength, NameMaxLength)
	fields.CleanLine("tagline", &in.Tagline, 0, TaglineMaxLength)
	fields.cleanWebsite("website", &in.Website)
	in.Industries = Deduplicate(in.Industries)
	fields.CheckCount("industries", len(in.Industries), 1, IndustryMaxCount)
	in.CooperationModels = Deduplicate(in.CooperationModels)
	in.cleanLocation(fields)
	in.cleanImages(fields)
	in.cleanDetails(fields)
	return fields
}

func (in *ProfileInput) cleanLocation(fields FieldErrors) {
	fields.CleanOptionalLine("city", &in.City, CityMaxLength)
	if in.City == nil && in.Lat == nil && in.Lng == nil {
		in.CountryCode = nil
		return
	}
	fields.CleanOptionalLine("countryCode", &in.CountryCode, CityMaxLength)
	if in.City == nil {
		fields.Add("city", FieldErrorCodeRequired)
	}
	if in.CountryCode != nil {
		fields.CleanCountryCode("countryCode", in.CountryCode)
	}
	fields.cleanCoordinate("lat", in.Lat, 90)
	fields.cleanCoordinate("lng", in.Lng, 180)
}

func (f FieldErrors) cleanCoordinate(path string, degrees *float64, maxDegrees float64) {
	switch {
	case degrees == nil:
		f.Add(path, FieldErrorCodeRequired)
	case math.Abs(*degrees) > maxDegrees:
		f.Add(path, FieldErrorCodeOutOfRange)
	case math.Abs(*degrees) < coordinateEpsilon:
		*degrees = 0
	}
}

func (in *ProfileInput) cleanImages(fields FieldErrors) {
	if in.LogoURL != nil && *in.LogoURL == "" {
		in.LogoURL = nil
	}
	minPhotoCount := 0
	if in.Status != ProfileStatusDraft {
		minPhotoCount = 1
		if in.LogoURL == nil {
			fields.Add("logoUrl", FieldErrorCodeRequired)
		}
	}
	fields.CheckCount("photoUrls", len(in.PhotoUrls), minPhotoCount, PhotoMaxCount)
}

func (in *ProfileInput) cleanDetails(fields FieldErrors) {
	if in.Startup != nil {
		in.Startup.clean(fields)
	}
	if in.Investor != nil {
		in.Investor.clean(fields)
	}
	if in.Kind.Valid() {
		isStartup := in.Kind == ProfileKindStartup
		fields.checkPresence("startup", in.Startup != nil, isStartup)
		fields.checkPresence("investor", in.Investor != nil, !isStartup)
	}
}

func (f FieldErrors) checkPresence(path string, isPresent, isExpected bool) {
	switch {
	case isExpected && !isPresent:
		f.Add(path, FieldErrorCodeRequired)
	case isPresent && !isExpected:
		f.Add(path, FieldErrorCodeInvalid)
	}
}

func (d *StartupDetails) clean(fields FieldErrors) {
	fields.CheckAmount("startup.fundingSoughtEur", d.FundingSoughtEur)
	fields.CleanText("startup.businessModel", &d.BusinessModel, 0, LongTextMaxLength)
	fields.CheckCount("startup.founders", len(d.Founders), 1, FounderMaxCount)
	for index := range min(len(d.Founders), FounderMaxCount) {
		founder, path := &d.Founders[index], fmt.Sprintf("startup.founders.%d.", index)
		fields.CleanLine(path+"name", &founder.Name, 1, FounderNameMaxLength)
		fields.CleanLine(path+"role", &founder.Role, 1, FounderRoleMaxLength)
		fields.CleanText(path+"bio", &founder.Bio, 0, FounderBioMaxLength)
	}
}

func (d *InvestorDetails) clean(fields FieldErrors) {
	if d.Thesis == nil {
		d.Thesis = new("")
	}
	if d.IsOpenToAllIndustries == nil {
		d.IsOpenToAllIndustries = new(false)
	}
	d.Stages = Deduplicate(d.Stages)
	fields.CheckCount("investor.stages", len(d.Stages), 1, math.MaxInt)
	fields.CheckAmount("investor.ticketMinEur", d.TicketMinEur)
	fields.CheckAmount("investor.ticketMaxEur", d.TicketMaxEur)
	if d.TicketMaxEur < d.TicketMinEur {
		fields.Add("investor.ticketMaxEur", FieldErrorCodeBelowMinimum)
	}
	fields.CleanText("investor.portfolio", &d.Portfolio, 0, LongTextMaxLength)
	fields.CleanText("investor.thesis", d.Thesis, 0, LongTextMaxLength)
}

// WithLocation returns the profile as its owner receives it.
func (p Profile) WithLocation(lat, lng *float64) OwnProfile {
	return OwnProfile{
		ID: p.ID, Kind: p.Kind, Status: p.Status, Name: p.Name, Tagline: p.Tagline,
		City: p.City, CountryCode: p.CountryCode, Lat: lat, Lng: lng,
		Industries: p.Industries, CooperationModels: p.CooperationModels,
		Website: p.Website, VerifiedDomain: p.VerifiedDomain,
		LogoURL: p.LogoURL, PhotoUrls: p.PhotoUrls, Startup: p.Startup, Investor: p.Investor,
		CreatedAt: p.CreatedAt, UpdatedAt: p.UpdatedAt,
	}
}
