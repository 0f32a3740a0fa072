package domain

import "unicode/utf8"

// Normalize trims the text and validates the input. ClientID is opaque, so it is not trimmed.
func (in *MessageSend) Normalize() error {
	fields := FieldErrors{}
	fields.CleanText("text", &in.Text, 1, MessageMaxLength)
	if in.ClientID == "" || utf8.RuneCountInString(in.ClientID) > ClientIDMaxLength || !IsStorableText(in.ClientID) {
		fields.Add("clientId", FieldErrorCodeInvalid)
	}
	return fields.Err()
}
