package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

var errCRMNotConfigured = model.NewError(model.KindConflict, "crm_not_configured", "the agent has no crmEmail")

// SendVisitorToCRM queues the visitor's lead again, in place of a delivery that is waiting for a retry.
func (s *Service) SendVisitorToCRM(ctx context.Context, agentID, visitorID uuid.UUID) error {
	return s.runWrite(ctx, agentID, func(tx *store.Transaction) error {
		if _, err := s.getPremiumVisitor(ctx, tx, visitorID); err != nil {
			return err
		}
		if err := s.checkCRM(tx.Agent); err != nil {
			return err
		}
		if err := tx.CancelCRMDeliveries(ctx, visitorID); err != nil {
			return err
		}
		return tx.ScheduleCRMDelivery(ctx, visitorID, s.Now())
	})
}

// checkCRM returns an error unless the agent's leads go to a CRM.
func (s *Service) checkCRM(agent model.Agent) error {
	switch {
	case !agent.IsPremium(s.Now()):
		return model.ErrPremiumRequired
	case agent.CRMEmail == "":
		return errCRMNotConfigured
	default:
		return nil
	}
}

// prepareCRMLead renders a claimed lead. It unschedules it and returns nil when the agent no longer has a CRM.
func (s *Service) prepareCRMLead(ctx context.Context, delivery model.Delivery) (*outgoingEmail, error) {
	agent, err := s.Store.GetAgent(ctx, delivery.AgentID)
	if err != nil {
		return nil, err
	}
	if s.checkCRM(agent) != nil {
		return nil, s.Store.DeleteDelivery(ctx, delivery.ID)
	}
	lead, err := s.loadCRMLead(ctx, agent, *delivery.VisitorID)
	if err != nil {
		return nil, err
	}
	message, err := lead.Render()
	message.ID = delivery.ID
	return &outgoingEmail{
		message: message,
		recordOutcome: func(ctx context.Context, tx *store.Transaction, outcome email.Outcome, _ bool) error {
			return s.recordCRMOutcome(ctx, tx, message.Recipient, outcome)
		},
	}, err
}

func (s *Service) loadCRMLead(ctx context.Context, agent model.Agent, visitorID uuid.UUID) (lead email.CRMLead, err error) {
	lead.Agent = agent
	if lead.Visitor, err = store.GetRecord[model.Visitor](ctx, s.Store, agent.ID, visitorID); err != nil {
		return lead, err
	}
	if lead.OpenHouse, err = store.GetRecord[model.OpenHouse](ctx, s.Store, agent.ID, lead.Visitor.OpenHouseID); err != nil {
		return lead, err
	}
	if lead.Listing, err = store.GetRecord[model.Listing](ctx, s.Store, agent.ID, lead.OpenHouse.ListingID); err != nil {
		return lead, err
	}
	lead.Questions, err = s.Store.ListQuestionLabels(ctx, agent.ID)
	return lead, err
}

// recordCRMOutcome ignores an attempt to an address that the agent has replaced since.
func (s *Service) recordCRMOutcome(ctx context.Context, tx *store.Transaction, recipient string, outcome email.Outcome) error {
	if tx.Agent.CRMEmail != recipient {
		return nil
	}
	switch outcome {
	case email.Accepted:
		tx.Agent.CRMDeliveredAt, tx.Agent.CRMError = new(s.Now()), ""
	case email.Deferred:
		tx.Agent.CRMError = model.CRMUnreachable
	default:
		tx.Agent.CRMError = model.CRMRefused
	}
	return tx.UpdateAgent(ctx)
}
