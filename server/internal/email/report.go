package email

import (
	"bufio"
	"encoding/hex"
	"io"
	"regexp"
	"strings"

	"github.com/emersion/go-message"
	"github.com/google/uuid"
)

// maxReportBytes covers the status part, which precedes any returned content.
const maxReportBytes = 256 << 10

// reportRecipientHeaders can hold the envelope sender that a report was returned to.
var reportRecipientHeaders = []string{"Delivered-To", "X-Original-To", "Envelope-To", "To"}

// Report is a final delivery status notification (RFC 3464) about the message whose ReportID is ID.
type Report struct {
	ID        uuid.UUID
	IsFailure bool
}

// ParseReport reads a message that arrived at bounceAddress. isReport is false for a delay notice, an
// automatic reply, an unreadable message and a report that is not addressed to a token.
func ParseReport(raw io.Reader, bounceAddress string) (report Report, isReport bool) {
	entity, err := message.Read(io.LimitReader(raw, maxReportBytes))
	if err != nil && !message.IsUnknownCharset(err) {
		return Report{}, false
	}
	reportID, hasID := findReportID(entity.Header, bounceAddress)
	parts := entity.MultipartReader()
	if !hasID || parts == nil {
		return Report{}, false
	}
	// Only top-level parts count: a nested report belongs to a forwarded message.
	for {
		part, err := parts.NextPart()
		if err != nil && !message.IsUnknownCharset(err) {
			return Report{}, false
		}
		mediaType, _, _ := part.Header.ContentType()
		if mediaType != "message/delivery-status" && mediaType != "message/global-delivery-status" {
			continue
		}
		switch findAction(part.Body) {
		case "failed":
			return Report{ID: reportID, IsFailure: true}, true
		case "delivered", "relayed", "expanded":
			return Report{ID: reportID}, true
		default:
			return Report{}, false
		}
	}
}

// findAction returns the first Action field. Every message has one recipient.
func findAction(status io.Reader) string {
	for lines := bufio.NewScanner(status); lines.Scan(); {
		value, isAction := strings.CutPrefix(strings.ToLower(lines.Text()), "action:")
		if words := strings.Fields(value); isAction && len(words) > 0 {
			return words[0]
		}
	}
	return ""
}

func findReportID(header message.Header, bounceAddress string) (uuid.UUID, bool) {
	localPart, domain := splitAddress(bounceAddress)
	pattern := regexp.MustCompile(`(?i)` + regexp.QuoteMeta(localPart) + `\+([0-9a-f]{32})@` + regexp.QuoteMeta(domain))
	for _, name := range reportRecipientHeaders {
		if match := pattern.FindStringSubmatch(strings.Join(header.Values(name), " ")); match != nil {
			reportID, err := uuid.Parse(match[1])
			return reportID, err == nil
		}
	}
	return uuid.Nil, false
}

func formatReportAddress(bounceAddress string, reportID uuid.UUID) string {
	localPart, domain := splitAddress(bounceAddress)
	return localPart + "+" + hex.EncodeToString(reportID[:]) + "@" + domain
}

func splitAddress(address string) (localPart, domain string) {
	localPart, domain, _ = strings.Cut(address, "@")
	return localPart, domain
}
