package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
)

func TestFormatPrice(t *testing.T) {
	t.Parallel()
	for cents, expected := range map[int64]string{0: "$0", 72900000: "$729,000", 125005: "$1,250.05", 8800000000: "$88,000,000"} {
		assert.Equal(t, expected, model.FormatPrice(cents))
	}
}

func TestFormatPhone(t *testing.T) {
	t.Parallel()
	for phoneE164, expected := range map[string]string{"+15125550147": "(512) 555-0147", "+49301234567": "+49 30 1234567", "": ""} {
		assert.Equal(t, expected, model.FormatPhone(phoneE164))
	}
}

func TestListingSplitsAddressAfterStreet(t *testing.T) {
	t.Parallel()
	for address, expected := range map[string][2]string{
		"48 Ridgeline Terrace, Austin, TX": {"48 Ridgeline Terrace", "Austin, TX"},
		"12, Rue de Rivoli, Paris":         {"12, Rue de Rivoli", "Paris"},
		"215 Alder Street":                 {"215 Alder Street", ""},
	} {
		listing := model.Listing{Address: address}
		assert.Equal(t, expected, [2]string{listing.Street(), listing.Locality()})
	}
}

func TestListingSummaryOmitsMissingFacts(t *testing.T) {
	t.Parallel()
	listing := model.Listing{Baths: new(2.5), AreaSqft: new(1840)}
	assert.Equal(t, "2.5 ba · 1,840 sq ft", listing.Summary())
}

func TestAgentInitials(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{"Dana Whitfield": "DW", "élise van der Berg, ABR": "ÉB", "李": "李", "21": ""} {
		assert.Equal(t, expected, model.Agent{Name: name}.Initials())
	}
}

func TestAgentConsentTextNamesBrokerageOnlyWhenSet(t *testing.T) {
	t.Parallel()
	const suffix = " may email me about this home and similar ones. I can unsubscribe at any time."
	assert.Equal(t, "Dana"+suffix, model.Agent{Name: "Dana"}.ConsentText())
	assert.Equal(t, "Dana of Larkspur"+suffix, model.Agent{Name: "Dana", Brokerage: "Larkspur"}.ConsentText())
}
