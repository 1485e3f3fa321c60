package model

import (
	"maps"
	"slices"
	"strings"
	"time"
)

// person merges the sign-ins that one individual made at one open house.
type person struct {
	arrivedAt   time.Time
	isReturning bool
	rating      int
	answers     Answers
}

// personKey identifies an individual. It includes the first name, because a couple often shares an address.
type personKey struct {
	firstName string
	contact   string
}

// groupPeople takes visitors in order of arrival, and keeps each person's first arrival, highest rating
// and latest answers. A locked visitor contributes only the arrival.
func groupPeople(visitors, earlierVisitors []Visitor) []*person {
	earlierKeys := map[personKey]bool{}
	for _, visitor := range earlierVisitors {
		for _, key := range listPersonKeys(visitor) {
			earlierKeys[key] = true
		}
	}

	var people []*person
	peopleByKey := map[personKey]*person{}
	for _, visitor := range visitors {
		keys := listPersonKeys(visitor)
		var match *person
		if index := slices.IndexFunc(keys, func(key personKey) bool { return peopleByKey[key] != nil }); index >= 0 {
			match = peopleByKey[keys[index]]
		} else {
			match = &person{arrivedAt: visitor.CreatedAt, answers: Answers{}}
			people = append(people, match)
		}
		for _, key := range keys {
			peopleByKey[key] = match
		}
		if !visitor.IsLocked {
			match.isReturning = match.isReturning || slices.ContainsFunc(keys, func(key personKey) bool { return earlierKeys[key] })
			match.rating = max(match.rating, visitor.Rating)
			maps.Copy(match.answers, visitor.Answers)
		}
	}
	return people
}

// listPersonKeys uses the last name for a visitor who has neither an email nor a phone number.
func listPersonKeys(visitor Visitor) []personKey {
	firstName := strings.ToLower(visitor.FirstName)
	var keys []personKey
	for _, contact := range []string{visitor.Email, visitor.PhoneE164} {
		if contact != "" {
			keys = append(keys, personKey{firstName, contact})
		}
	}
	if keys == nil {
		return []personKey{{firstName, strings.ToLower(visitor.LastName)}}
	}
	return keys
}
