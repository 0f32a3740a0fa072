package domain

// MailCodePurpose keeps the code of one flow from being accepted in another.
type MailCodePurpose string

// The flows that mail a code.
const (
	MailCodePasswordReset     MailCodePurpose = "password_reset"
	MailCodeEmailVerification MailCodePurpose = "email_verification"
)

// Normalize cleans and validates the input.
func (in *PasswordResetRequest) Normalize() error {
	fields := FieldErrors{}
	fields.CleanEmail("email", &in.Email)
	return fields.Err()
}

// Normalize cleans the address and validates the new password.
func (in *PasswordResetConfirmation) Normalize() error {
	in.Email = NormalizeEmail(in.Email)
	fields := FieldErrors{}
	fields.CheckPassword("password", in.Password)
	return fields.Err()
}
