package domain

import (
	"strings"

	"github.com/google/uuid"
)

const mediaPathPrefix = "/media/"

// BuildMediaURL returns the path of an image, relative to the server.
func BuildMediaURL(id uuid.UUID) string {
	return mediaPathPrefix + id.String()
}

// BuildOptionalMediaURL is BuildMediaURL for a nullable id.
func BuildOptionalMediaURL(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(BuildMediaURL(*id))
}

// ParseMediaURL reverses BuildMediaURL. For any other URL it returns uuid.Nil, which no image has.
func ParseMediaURL(url string) uuid.UUID {
	id, err := uuid.Parse(strings.TrimPrefix(url, mediaPathPrefix))
	if err != nil || BuildMediaURL(id) != url {
		return uuid.Nil
	}
	return id
}
