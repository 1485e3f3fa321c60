package model

import (
	"fmt"
	"slices"
	"time"
)

const (
	highRating         = 4
	maxRating          = 5
	minArrivalInterval = 15 * time.Minute
	maxArrivalBarCount = 8
)

// ReportSource holds the records that a seller report summarizes.
type ReportSource struct {
	OpenHouse OpenHouse
	Questions []Question
	// Visitors are in order of arrival.
	Visitors []Visitor
	// EarlierVisitors attended an earlier open house of the same listing.
	EarlierVisitors []Visitor
}

// Report is the content of a seller report. It holds counts and the agent's own labels, and no visitor's text.
type Report struct {
	PersonCount     int
	ReturningCount  int
	HighRatingCount int
	Arrivals        Chart
	// Interest is nil until the agent has rated a visitor.
	Interest *Chart
	Answers  []Chart
}

// Chart is a bar chart.
type Chart struct {
	Title string
	Bars  []Bar
	// FullScale is the count at which a bar has its full length.
	FullScale int
}

// Bar is one count in a Chart.
type Bar struct {
	Label string
	Count int
}

// BuildReport counts each person once. A locked visitor counts only as an arrival.
func BuildReport(source ReportSource) Report {
	people := groupPeople(source.Visitors, source.EarlierVisitors)
	report := Report{PersonCount: len(people), Arrivals: buildArrivalChart(source.OpenHouse, people), Interest: buildInterestChart(people)}
	for _, person := range people {
		if person.isReturning {
			report.ReturningCount++
		}
		if person.rating >= highRating {
			report.HighRatingCount++
		}
	}
	for _, question := range source.Questions {
		if question.Type != QuestionText && slices.Contains(source.OpenHouse.ReportQuestionIDs, question.ID) {
			report.Answers = append(report.Answers, buildAnswerChart(question, people))
		}
	}
	return report
}

// buildArrivalChart covers the advertised hours and the arrivals within EndGracePeriod of them.
// An arrival outside that range, such as a lead entered the next day, counts in the nearest bar.
func buildArrivalChart(openHouse OpenHouse, people []*person) Chart {
	start, end := openHouse.StartsAt, openHouse.EndsAt
	for _, person := range people {
		if person.arrivedAt.Before(start) && openHouse.StartsAt.Sub(person.arrivedAt) <= EndGracePeriod {
			start = person.arrivedAt.Truncate(2 * minArrivalInterval)
		}
		if person.arrivedAt.After(end) && person.arrivedAt.Sub(openHouse.EndsAt) <= EndGracePeriod {
			end = person.arrivedAt
		}
	}
	span, interval := end.Sub(start), minArrivalInterval
	for (span-1)/interval >= maxArrivalBarCount {
		interval *= 2
	}

	layout := "3:04"
	if span > 24*time.Hour {
		layout = "1/2 3PM"
	}
	chart := Chart{Title: "Arrivals", Bars: make([]Bar, (span-1)/interval+1)}
	for index := range chart.Bars {
		chart.Bars[index].Label = start.Add(time.Duration(index) * interval).In(openHouse.Location()).Format(layout)
	}
	for _, person := range people {
		bar := &chart.Bars[min(max(int(person.arrivedAt.Sub(start)/interval), 0), len(chart.Bars)-1)]
		bar.Count++
		chart.FullScale = max(chart.FullScale, bar.Count)
	}
	return chart
}

func buildInterestChart(people []*person) *Chart {
	chart := Chart{Title: "Interest, as rated by the agent"}
	for rating := maxRating; rating > 1; rating-- {
		chart.Bars = append(chart.Bars, Bar{Label: fmt.Sprintf("%d stars", rating)})
	}
	chart.Bars = append(chart.Bars, Bar{Label: "1 star"})
	for _, person := range people {
		if person.rating > 0 {
			chart.Bars[maxRating-person.rating].Count++
			chart.FullScale++
		}
	}
	if chart.FullScale == 0 {
		return nil
	}
	return &chart
}

// buildAnswerChart has a bar for each current option, so an answer that is not one never appears.
func buildAnswerChart(question Question, people []*person) Chart {
	chart := Chart{Title: question.Label}
	labels := question.Options
	if question.Type == QuestionYesNo {
		labels = []string{"Yes", "No"}
	}
	for _, label := range labels {
		chart.Bars = append(chart.Bars, Bar{Label: label})
	}
	for _, person := range people {
		choices, isCounted := listChoices(person.answers[question.ID.String()]), false
		for index, label := range labels {
			if slices.Contains(choices, any(label)) {
				chart.Bars[index].Count++
				isCounted = true
			}
		}
		if isCounted {
			chart.FullScale++
		}
	}
	return chart
}

func listChoices(answer any) []any {
	switch answer {
	case true:
		return []any{"Yes"}
	case false:
		return []any{"No"}
	}
	if choices, isList := answer.([]any); isList {
		return choices
	}
	return []any{answer}
}
