package web

import (
	"time"

	"doorbook/server/internal/model"
)

const clockLayout = "3:04\u00a0PM"

// formatStart formats the start of openHouse, in its time zone, with layout.
func formatStart(openHouse model.OpenHouse, layout string) string {
	return openHouse.StartsAt.In(openHouse.Location()).Format(layout)
}

// formatDay returns the day of openHouse, as in "Sunday, January 17".
func formatDay(openHouse model.OpenHouse) string {
	return formatStart(openHouse, "Monday, January 2")
}

// formatHours returns the hours of openHouse, as in "1:00 – 4:00 PM CST".
func formatHours(openHouse model.OpenHouse) string {
	start, end := openHouse.StartsAt.In(openHouse.Location()), openHouse.EndsAt.In(openHouse.Location())
	startLayout, endLayout := clockLayout, clockLayout+" MST"
	switch {
	case !isSameDay(start, end):
		endLayout = "Jan\u00a02, " + endLayout
	case start.Format("PM") == end.Format("PM"):
		startLayout = "3:04"
	}
	return start.Format(startLayout) + " – " + end.Format(endLayout)
}

// describeTiming returns the state of openHouse at now, as in "Today until 4:00 PM".
func describeTiming(openHouse model.OpenHouse, now time.Time) string {
	now, end := now.In(openHouse.Location()), openHouse.EndsAt.In(openHouse.Location())
	switch status := openHouse.StatusAt(now); {
	case status == model.OpenHouseScheduled && isSameDay(now, openHouse.StartsAt.In(now.Location())):
		return "Today at " + formatStart(openHouse, clockLayout)
	case status != model.OpenHouseLive:
		return formatStart(openHouse, "January 2")
	case !now.Before(end):
		return "Wrapping up"
	case isSameDay(now, end):
		return "Today until " + end.Format(clockLayout)
	default:
		return "Until " + end.Format("Jan 2, "+clockLayout)
	}
}

func isSameDay(first, second time.Time) bool {
	return first.Year() == second.Year() && first.YearDay() == second.YearDay()
}
