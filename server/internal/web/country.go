package web

import (
	"cmp"
	"net/http"
	"slices"
	"sync"

	"github.com/labstack/echo/v5"
	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"doorbook/server/internal/model"
)

const fallbackCountry = "US"

// renamedCountries replaces the names in x/text that are out of date.
var renamedCountries = map[string]string{"MK": "North Macedonia", "SZ": "Eswatini"}

// country is one entry of the country picker.
type country struct {
	Code     string
	Name     string
	DialCode int
}

// phoneFormats holds the rules by which phoneFormat.js formats one country's numbers as they are typed.
type phoneFormats struct {
	NationalPrefix string         `json:"nationalPrefix"`
	Formats        []numberFormat `json:"formats"`
}

type numberFormat struct {
	LeadingDigits string `json:"leadingDigits"`
	Pattern       string `json:"pattern"`
	Template      string `json:"template"`
	PrefixRule    string `json:"prefixRule"`
}

// listCountries returns every country that has phone numbers, sorted by name.
var listCountries = sync.OnceValue(func() []country {
	var countries []country
	for code := range phonenumbers.GetSupportedRegions() {
		name := cmp.Or(renamedCountries[code], display.English.Regions().Name(language.MustParseRegion(code)))
		countries = append(countries, country{Code: code, Name: name, DialCode: phonenumbers.GetCountryCodeForRegion(code)})
	}
	collator := collate.New(language.English)
	slices.SortFunc(countries, func(first, second country) int { return collator.CompareString(first.Name, second.Name) })
	return countries
})

// loadPhoneFormats maps each dial code to its rules. Countries that share a dial code share them.
var loadPhoneFormats = sync.OnceValues(func() (map[int]phoneFormats, error) {
	collection, err := phonenumbers.MetadataCollection()
	formatsByDialCode := map[int]phoneFormats{}
	for _, metadata := range collection.GetMetadata() {
		if dialCode := int(metadata.GetCountryCode()); metadata.GetId() == phonenumbers.GetRegionCodeForCountryCode(dialCode) {
			formatsByDialCode[dialCode] = convertPhoneMetadata(metadata)
		}
	}
	return formatsByDialCode, err
})

// convertPhoneMetadata omits the formats of local numbers, which have no international counterpart.
func convertPhoneMetadata(metadata *phonenumbers.PhoneMetadata) phoneFormats {
	result := phoneFormats{NationalPrefix: metadata.GetNationalPrefix(), Formats: []numberFormat{}}
	internationalFormats := metadata.GetIntlNumberFormat()
	for _, format := range metadata.GetNumberFormat() {
		isCounterpart := func(other *phonenumbers.NumberFormat) bool {
			return other.GetPattern() == format.GetPattern() && slices.Equal(other.GetLeadingDigitsPattern(), format.GetLeadingDigitsPattern())
		}
		if len(internationalFormats) > 0 && !slices.ContainsFunc(internationalFormats, isCounterpart) {
			continue
		}
		converted := numberFormat{Pattern: format.GetPattern(), Template: format.GetFormat(), PrefixRule: format.GetNationalPrefixFormattingRule()}
		if patterns := format.GetLeadingDigitsPattern(); len(patterns) > 0 {
			converted.LeadingDigits = patterns[len(patterns)-1]
		}
		result.Formats = append(result.Formats, converted)
	}
	return result
}

func sendPhoneFormats(c *echo.Context) error {
	formatsByDialCode, err := loadPhoneFormats()
	if err != nil {
		return err
	}
	formats, exists := formatsByDialCode[phonenumbers.GetCountryCodeForRegion(c.Param("country"))]
	if !exists {
		return model.ErrNotFound
	}
	setCacheLifetime(c)
	return c.JSON(http.StatusOK, formats)
}

// chooseCountry returns the first of codes that has phone numbers, or fallbackCountry.
func chooseCountry(codes ...string) string {
	for _, code := range codes {
		if phonenumbers.GetSupportedRegions()[code] {
			return code
		}
	}
	return fallbackCountry
}

// parsePhone returns text in E.164 form, and whether it is a valid number. A leading "+" overrides countryCode.
func parsePhone(text, countryCode string) (string, bool) {
	number, err := phonenumbers.Parse(text, countryCode)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}
