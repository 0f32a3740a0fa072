// Package loopback keeps the benchmark and the load program away from a production server.
package loopback

import (
	"fmt"
	"net/netip"
	"net/url"
)

// CheckURL fails unless the host of rawURL, the value of the flag flagName, is a loopback address.
func CheckURL(flagName, rawURL string) error {
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return fmt.Errorf("parse %s: %w", flagName, err)
	}
	if address, err := netip.ParseAddr(parsed.Hostname()); err != nil || !address.IsLoopback() || parsed.Query().Has("host") {
		return fmt.Errorf("the host of %s must be a loopback address, such as 127.0.0.1", flagName)
	}
	return nil
}
