package calendar

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone database.
)

// zoneNamePattern excludes what time.LoadLocation accepts beyond IANA names, such as "Local" and
// the host's "posix/" files, which phones and PostgreSQL would not resolve.
var zoneNamePattern = regexp.MustCompile(`^(UTC|[A-Z][A-Za-z]+(/[A-Z][A-Za-z0-9_+-]*){1,2})$`)

var zonesByName sync.Map

// LoadZone returns the IANA time zone called name. Zones are cached, since loading reads a file.
func LoadZone(name string) (*time.Location, error) {
	if zone, ok := zonesByName.Load(name); ok {
		return zone.(*time.Location), nil
	}
	if !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("%q is not an IANA time zone name", name)
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	zonesByName.Store(name, zone)
	return zone, nil
}
