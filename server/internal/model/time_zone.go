package model

import (
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.
)

// locations caches time.LoadLocation, which reads and parses a file on every call.
var locations sync.Map

// loadLocation returns the zone of a validated IANA name, or UTC when the database lacks it.
func loadLocation(name string) *time.Location {
	if cached, ok := locations.Load(name); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return time.UTC
	}
	locations.Store(name, location)
	return location
}
