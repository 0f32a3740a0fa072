// Code generated from server/openapi.yaml. DO NOT EDIT.

package domain

// Input limits.
const (
	EmailMaxLength        = 254
	PasswordMinLength     = 8
	PasswordMaxBytes      = 72
	MailCodeLength        = 6
	NameMinLength         = 2
	NameMaxLength         = 60
	TaglineMaxLength      = 90
	CityMaxLength         = 100
	WebsiteMaxLength      = 200
	IndustryMaxCount      = 3
	LongTextMaxLength     = 1000
	FounderMaxCount       = 6
	FounderNameMaxLength  = 60
	FounderRoleMaxLength  = 60
	FounderBioMaxLength   = 300
	AmountMaxEur          = 1000000000
	PhotoMaxCount         = 6
	ImageMaxBytes         = 1048576
	ImageMaxEdgePixels    = 1600
	KeywordMaxLength      = 100
	FilterCountryMaxCount = 30
	MessageMaxLength      = 2000
	ClientIDMaxLength     = 64
	ReportNoteMaxLength   = 1000
	PushTokenMaxLength    = 4096
)
