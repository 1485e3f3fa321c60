package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

// PatchAccount changes the profile fields that patch contains.
func (s *Service) PatchAccount(ctx context.Context, agentID uuid.UUID, patch payload.AccountPatch) (model.Agent, error) {
	return s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		agent := &tx.Agent
		previousCRMEmail := agent.CRMEmail
		payload.ApplyOptional(&agent.Name, patch.Name)
		payload.ApplyOptional(&agent.KioskPINHash, patch.KioskPINHash)
		payload.ApplyNullable(&agent.Brokerage, patch.Brokerage)
		payload.ApplyNullable(&agent.PhoneE164, patch.PhoneE164)
		payload.ApplyNullable(&agent.LicenseNumber, patch.LicenseNumber)
		payload.ApplyNullable(&agent.OfficeAddress, patch.OfficeAddress)
		payload.ApplyNullable(&agent.ReplyToEmail, patch.ReplyToEmail)
		payload.ApplyNullable(&agent.CRMEmail, patch.CRMEmail)
		if agent.CRMEmail != previousCRMEmail {
			agent.CRMDeliveredAt, agent.CRMError = nil, ""
		}
		return nil
	})
}

// updateAgent stores the changes that update makes to tx.Agent, and returns the agent with its plan.
func (s *Service) updateAgent(ctx context.Context, agentID uuid.UUID, update func(*store.Transaction) error) (model.Agent, error) {
	err := s.runWrite(ctx, agentID, func(tx *store.Transaction) error {
		if err := update(tx); err != nil {
			return err
		}
		return tx.UpdateAgent(ctx)
	})
	if err != nil {
		return model.Agent{}, err
	}
	agent, err := s.Store.GetAgent(ctx, agentID)
	return agent.WithPlan(s.Now()), err
}
