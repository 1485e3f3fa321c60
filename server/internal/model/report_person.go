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
	aliases, peopleByKey := linkPersonKeys(visitors), map[personKey]*person{}
	for _, visitor := range visitors {
		keys := listPersonKeys(visitor)
		rootKey := aliases.findRoot(keys[0])
		match := peopleByKey[rootKey]
		if match == nil {
			match = &person{arrivedAt: visitor.CreatedAt, answers: Answers{}}
			people, peopleByKey[rootKey] = append(people, match), match
		}
		if !visitor.IsLocked {
			match.isReturning = match.isReturning || slices.ContainsFunc(keys, func(key personKey) bool { return earlierKeys[key] })
			match.rating = max(match.rating, visitor.Rating)
			maps.Copy(match.answers, visitor.Answers)
		}
	}
	return people
}

// personAliases is a disjoint-set forest: it maps a key to another key of the same person.
type personAliases map[personKey]personKey

// linkPersonKeys joins the email and the phone number of each sign-in that has both.
func linkPersonKeys(visitors []Visitor) personAliases {
	aliases := personAliases{}
	for _, visitor := range visitors {
		keys := listPersonKeys(visitor)
		if first, last := aliases.findRoot(keys[0]), aliases.findRoot(keys[len(keys)-1]); first != last {
			aliases[last] = first
		}
	}
	return aliases
}

func (a personAliases) findRoot(key personKey) personKey {
	parent, exists := a[key]
	if !exists {
		return key
	}
	a[key] = a.findRoot(parent)
	return a[key]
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
