package email

import (
	"cmp"
	"context"
	_ "embed" // Enables the go:embed directive.
	"fmt"
	"html/template"
	"slices"
	"strings"
	"time"
)

//go:embed notice.html
var noticeSource string

var noticeTemplate = template.Must(template.New("notice").Parse(noticeSource))

// Notice is an email about the agent's account. It has a button, a code or neither.
type Notice struct {
	Subject     string
	Text        string
	ButtonLabel string
	ButtonURL   string
	Code        string
	Footnote    string
}

// NewPasswordResetNotice returns the email with the link to the reset page.
func NewPasswordResetNotice(resetURL string, lifetime time.Duration) Notice {
	return Notice{
		Subject:     "Reset your Doorbook password",
		Text:        fmt.Sprintf("Use this link to choose a new password. It works once, for the next %.0f minutes.", lifetime.Minutes()),
		ButtonLabel: "Choose a new password",
		ButtonURL:   resetURL,
		Footnote:    "If you didn’t ask for this, you can ignore this email. Your password stays the same.",
	}
}

// NewPINResetNotice keeps code away from the subject and the first sentence, which a notification
// on the kiosk's own screen would show to a visitor.
func NewPINResetNotice(code string, lifetime time.Duration) Notice {
	return Notice{
		Subject: "Reset your kiosk PIN",
		Text: fmt.Sprintf("Someone tapped “Forgot PIN” on a device that is signed in to your Doorbook account. "+
			"If that was you, enter the code below on that device and choose a new PIN. "+
			"The code works once, for the next %.0f minutes, and replaces any code that we sent you before.", lifetime.Minutes()),
		Code:     code,
		Footnote: "If it wasn’t you, keep this code to yourself. Your PIN stays the same and your kiosk stays locked.",
	}
}

// NewPasswordChangedNotice returns the email that follows a change of password.
func NewPasswordChangedNotice() Notice {
	return Notice{
		Subject:  "Your Doorbook password was changed",
		Text:     "Your account has a new password, and your other devices were signed out.",
		Footnote: "If this wasn’t you, open Doorbook and tap “Forgot password” to take your account back.",
	}
}

// NewEmailChangedNotice returns the email to the previous login address. supportAddress may be empty.
func NewEmailChangedNotice(newAddress, supportAddress string) Notice {
	return Notice{
		Subject:  "Your Doorbook email was changed",
		Text:     fmt.Sprintf("You now sign in to Doorbook with %s.", newAddress),
		Footnote: fmt.Sprintf("If this wasn’t you, contact %s right away.", cmp.Or(supportAddress, "Doorbook support")),
	}
}

// Send delivers the notice with a text and an HTML part.
func (n Notice) Send(ctx context.Context, sender *Sender, recipient string) error {
	var html strings.Builder
	if err := noticeTemplate.Execute(&html, n); err != nil {
		return fmt.Errorf("render notice: %w", err)
	}
	paragraphs := slices.DeleteFunc([]string{n.Text, n.ButtonURL, n.Code, n.Footnote}, func(text string) bool { return text == "" })
	return sender.SendNotice(ctx, recipient, n.Subject, strings.Join(paragraphs, "\n\n")+"\n", html.String())
}
