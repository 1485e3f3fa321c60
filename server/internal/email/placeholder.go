package email

import (
	"regexp"
	"strings"
)

var (
	placeholderPattern = regexp.MustCompile(`\{\{[^{}\n]*\}\}|\{[^{}\n]*\}`)
	separatorPattern   = regexp.MustCompile(`[{} \x{00A0}_-]`)
)

// PlaceholderValues are the replacements for {first_name}, {address} and {agent_name}.
type PlaceholderValues struct {
	FirstName string
	Address   string
	AgentName string
}

// ExpandPlaceholders replaces in one pass, so a value is never expanded. Letter case, spaces, underscores,
// hyphens and doubled braces do not matter in a placeholder. An unknown one stays as it is.
func ExpandPlaceholders(template string, values PlaceholderValues) string {
	return placeholderPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
		switch strings.ToLower(separatorPattern.ReplaceAllString(placeholder, "")) {
		case "firstname":
			return values.FirstName
		case "address":
			return values.Address
		case "agentname":
			return values.AgentName
		default:
			return placeholder
		}
	})
}
