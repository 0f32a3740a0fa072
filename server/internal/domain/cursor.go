package domain

import (
	"encoding/base64"
	"encoding/json"
)

// EncodeCursor returns the opaque form of the sort key of a page's last row.
func EncodeCursor(sortKey any) (string, error) {
	data, err := json.Marshal(sortKey)
	return base64.RawURLEncoding.EncodeToString(data), err
}

// DecodeCursor reverses EncodeCursor. The client controls the decoded values.
func DecodeCursor(cursor string, sortKey any) error {
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(data, sortKey) != nil {
		return NewFieldError("cursor", FieldErrorCodeInvalid)
	}
	return nil
}
