package model

import (
	"strconv"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const northAmericanDialCode = 1

var numberPrinter = message.NewPrinter(language.AmericanEnglish)

// FormatCount returns count with thousands separators, as in "3,120".
func FormatCount(count int) string {
	return numberPrinter.Sprintf("%d", count)
}

// FormatDecimal returns value without trailing zeros, as in "3" and "3.5".
func FormatDecimal(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// FormatPrice returns cents as dollars, as in "$729,000" and "$1,250.50".
func FormatPrice(cents int64) string {
	if cents%100 == 0 {
		return numberPrinter.Sprintf("$%d", cents/100)
	}
	return numberPrinter.Sprintf("$%d.%02d", cents/100, cents%100)
}

// FormatPhone returns a North American number in national format and any other in international format.
// It returns phoneE164 unchanged when it cannot be parsed.
func FormatPhone(phoneE164 string) string {
	number, err := phonenumbers.Parse(phoneE164, phonenumbers.UNKNOWN_REGION)
	switch {
	case err != nil:
		return phoneE164
	case number.GetCountryCode() == northAmericanDialCode:
		return phonenumbers.Format(number, phonenumbers.NATIONAL)
	default:
		return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
	}
}

// Street returns the address up to its first comma.
func (l Listing) Street() string {
	street, _ := splitAddress(l.Address)
	return street
}

// Locality returns the address after its first comma, which may be empty.
func (l Listing) Locality() string {
	_, locality := splitAddress(l.Address)
	return locality
}

// splitAddress keeps a bare house number with its street, as in "12, Rue de Rivoli, Paris".
func splitAddress(address string) (street, locality string) {
	hasLetter := false
	for index, character := range address {
		if character == ',' && hasLetter {
			return strings.TrimSpace(address[:index]), strings.TrimSpace(address[index+1:])
		}
		hasLetter = hasLetter || unicode.IsLetter(character)
	}
	return address, ""
}

// Summary returns the price and the facts that the listing has, as in "$729,000 · 3 bd · 2 ba · 1,840 sq ft".
func (l Listing) Summary() string {
	var parts []string
	if l.Price != nil {
		parts = append(parts, FormatPrice(*l.Price))
	}
	if l.Beds != nil {
		parts = append(parts, FormatDecimal(*l.Beds)+" bd")
	}
	if l.Baths != nil {
		parts = append(parts, FormatDecimal(*l.Baths)+" ba")
	}
	if l.AreaSqft != nil {
		parts = append(parts, FormatCount(*l.AreaSqft)+" sq ft")
	}
	return strings.Join(parts, " · ")
}

// Initials returns the first letters of the first and last words of the name, before any ", ABR" suffix.
func (a Agent) Initials() string {
	name, _, _ := strings.Cut(a.Name, ",")
	var letters []rune
	for word := range strings.FieldsSeq(name) {
		if index := strings.IndexFunc(word, unicode.IsLetter); index >= 0 {
			letters = append(letters, unicode.ToUpper([]rune(word[index:])[0]))
		}
	}
	if len(letters) > 2 {
		letters = []rune{letters[0], letters[len(letters)-1]}
	}
	return string(letters)
}

// ConsentText returns the wording of the consent box on the agent's sign-in forms.
func (a Agent) ConsentText() string {
	sender := a.Name
	if a.Brokerage != "" {
		sender += " of " + a.Brokerage
	}
	return sender + " may email me about this home and similar ones. I can unsubscribe at any time."
}
