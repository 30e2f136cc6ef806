package clock

import (
	"math"
	"slices"
	"time"

	"sitehour/server/internal/model"
	"sitehour/server/internal/project"
)

const (
	maxClockSkew = 5 * time.Minute
	earthRadiusM = 6_371_000
)

// flagEvent sets the distance and the flags that follow from the event's position.
func flagEvent(event *model.ClockEvent, geofence *project.Geofence) {
	if event.Latitude == nil {
		event.Flags = mergeFlags(event.Flags, model.FlagNoLocation)
		return
	}
	if geofence == nil {
		return
	}
	distanceM := int(math.Round(measureDistanceM(*event.Latitude, *event.Longitude, geofence.Latitude, geofence.Longitude)))
	event.DistanceM = &distanceM
	if distanceM > geofence.RadiusM {
		event.Flags = mergeFlags(event.Flags, model.FlagOutsideLocation)
	}
}

// measureDistanceM returns the great-circle distance between two positions, by the haversine formula.
func measureDistanceM(latitude, longitude, otherLatitude, otherLongitude float64) float64 {
	const radiansPerDegree = math.Pi / 180
	latitudeSine := math.Sin((otherLatitude - latitude) * radiansPerDegree / 2)
	longitudeSine := math.Sin((otherLongitude - longitude) * radiansPerDegree / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(latitude*radiansPerDegree)*math.Cos(otherLatitude*radiansPerDegree)*longitudeSine*longitudeSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// mergeFlags returns the sorted union of flags and added, in a new slice that is never nil.
func mergeFlags(flags []string, added ...string) []string {
	merged := append(append([]string{}, flags...), added...)
	slices.Sort(merged)
	return slices.Compact(merged)
}
