package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

const (
	sampleFirstName   = "Maya"
	maxTestEmailCount = 10
)

var (
	sampleListing   = model.Listing{Address: "123 Sample Street, Springfield"}
	errEmailRefused = model.NewError(model.KindInvalid, "email_refused", "the SMTP relay refused the recipient or the message")
)

// SendTestEmail sends template to the agent, about their newest listing and for a sample visitor.
func (s *Service) SendTestEmail(ctx context.Context, agentID uuid.UUID, template payload.EmailTemplateInput) error {
	agent, err := s.Store.GetAgent(ctx, agentID)
	if err != nil {
		return err
	}
	if err := s.countTestEmail(ctx, agent); err != nil {
		return err
	}
	listing, err := s.Store.GetNewestListing(ctx, agentID)
	if errors.Is(err, model.ErrNotFound) {
		listing, err = sampleListing, nil
	}
	if err != nil {
		return err
	}
	followUp, err := s.completeFollowUp(ctx, email.FollowUp{
		Agent:     agent,
		Listing:   listing,
		Template:  model.EmailTemplate{Subject: template.Subject, Body: template.Body},
		Recipient: agent.Email,
		FirstName: sampleFirstName,
	})
	if err != nil {
		return err
	}
	message, err := followUp.Render()
	if err != nil {
		return err
	}
	return translateSendError(s.Sender.Send(ctx, message))
}

// SendCRMTest sends a sample lead to the agent's CRM, and records the outcome like any other delivery.
func (s *Service) SendCRMTest(ctx context.Context, agentID uuid.UUID) error {
	agent, err := s.Store.GetAgent(ctx, agentID)
	if err != nil {
		return err
	}
	if err := s.checkCRM(agent); err != nil {
		return err
	}
	if err := s.countTestEmail(ctx, agent); err != nil {
		return err
	}
	message, err := email.CRMLead{Agent: agent, Listing: sampleListing, Visitor: model.Visitor{
		FirstName: "Test",
		LastName:  "Lead",
		Email:     "test.lead@example.com",
		PhoneE164: "+12025550123",
		Notes:     "This is a test from Doorbook. You can delete it.",
		CreatedAt: s.Now(),
	}}.Render()
	if err != nil {
		return err
	}
	sendErr := s.Sender.Send(ctx, message)
	err = s.runWrite(ctx, agentID, func(tx *store.Transaction) error {
		return s.recordCRMOutcome(ctx, tx, message.Recipient, email.GetOutcome(sendErr))
	})
	return errors.Join(translateSendError(sendErr), err)
}

func (s *Service) countTestEmail(ctx context.Context, agent model.Agent) error {
	return s.countAttempt(ctx, attemptLimit{email: agent.Email, description: "test emails", maxCount: maxTestEmailCount})
}

// translateSendError reports a permanent refusal to the client. Any other error means an unavailable relay.
func translateSendError(err error) error {
	if outcome := email.GetOutcome(err); outcome == email.Bounced || outcome == email.Refused {
		return errEmailRefused
	}
	return err
}
