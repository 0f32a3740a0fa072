package domain

import "fmt"

// Normalize cleans and validates the input. Its lists are not nil afterwards.
func (in *FilterInput) Normalize() error {
	fields := FieldErrors{}
	in.Industries = deduplicateOptional(in.Industries)
	in.Stages = deduplicateOptional(in.Stages)
	fields.CleanOptionalLine("keyword", &in.Keyword, KeywordMaxLength)
	in.checkAmounts(fields)
	in.cleanCountryCodes(fields)
	return fields.Err()
}

func (in *FilterInput) checkAmounts(fields FieldErrors) {
	if in.AmountMinEur != nil {
		fields.CheckAmount("amountMinEur", *in.AmountMinEur)
	}
	if in.AmountMaxEur != nil {
		fields.CheckAmount("amountMaxEur", *in.AmountMaxEur)
	}
	if in.AmountMinEur != nil && in.AmountMaxEur != nil && *in.AmountMaxEur < *in.AmountMinEur {
		fields.Add("amountMaxEur", FieldErrorCodeBelowMinimum)
	}
}

func (in *FilterInput) cleanCountryCodes(fields FieldErrors) {
	if in.CountryCodes != nil {
		codes := *in.CountryCodes
		fields.CheckCount("countryCodes", len(codes), 0, FilterCountryMaxCount)
		for index := range min(len(codes), FilterCountryMaxCount) {
			fields.CleanCountryCode(fmt.Sprintf("countryCodes.%d", index), &codes[index])
		}
	}
	in.CountryCodes = deduplicateOptional(in.CountryCodes)
}

func deduplicateOptional[T comparable](values *[]T) *[]T {
	if values == nil {
		return &[]T{}
	}
	return new(Deduplicate(*values))
}
