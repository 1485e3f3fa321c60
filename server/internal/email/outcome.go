package email

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/wneessen/go-mail"
)

// Outcome is the result of one attempt to send a message.
type Outcome int

// The outcomes.
const (
	// Accepted means that the relay took the message.
	Accepted Outcome = iota
	// Deferred means a 4xx reply or none, so a retry may succeed.
	Deferred
	// Bounced means a 5.1.x reply about the recipient.
	Bounced
	// Refused means any other 5xx reply.
	Refused
)

var (
	// go-mail parses the enhanced status only when the relay advertises it, and many send it regardless.
	enhancedStatusPattern = regexp.MustCompile(`\b[45]\d\d "?#?([45]\.\d{1,3}\.\d{1,3})\b`)
	addressPattern        = regexp.MustCompile(`\S+@\S+`)
)

type sendError struct {
	outcome Outcome
	text    string
}

func (e *sendError) Error() string { return e.text }

// GetOutcome classifies the result of Sender.Send.
func GetOutcome(err error) Outcome {
	if err == nil {
		return Accepted
	}
	if sendErr, ok := errors.AsType[*sendError](err); ok {
		return sendErr.outcome
	}
	return Deferred
}

// classifyError keeps only the codes of a reply, because its text can name the recipient.
func classifyError(err error) error {
	reply, ok := errors.AsType[*mail.SendError](err)
	if !ok {
		return &sendError{outcome: Deferred, text: "send email: " + redactAddresses(fmt.Sprint(err))}
	}
	if reply.ErrorCode() == 0 {
		return &sendError{outcome: Deferred, text: reply.Reason.String() + ": no reply from the SMTP relay"}
	}
	var status string
	if match := enhancedStatusPattern.FindStringSubmatch(reply.Error()); match != nil {
		status = match[1]
	}
	// 5.1.7 and 5.1.8 reject the sender's address, and relays often delay them until RCPT.
	isAboutSender := reply.Reason == mail.ErrSMTPMailFrom || status == "5.1.7" || status == "5.1.8"
	outcome := Refused
	switch {
	case reply.ErrorCode() < 500:
		outcome = Deferred
	case strings.HasPrefix(status, "5.1.") && !isAboutSender:
		outcome = Bounced
	}
	return &sendError{outcome: outcome, text: strings.TrimSpace(fmt.Sprintf("%s: reply %d %s", reply.Reason, reply.ErrorCode(), status))}
}

func redactAddresses(text string) string {
	return addressPattern.ReplaceAllString(text, "[address]")
}
