package service

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/email"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

const pinResetLifetime = 15 * time.Minute

var (
	errWrongCode         = model.NewError(model.KindForbidden, "wrong_code", "code is wrong, used or expired")
	codeSeparatorRemover = strings.NewReplacer(" ", "", "\u00a0", "", "-", "")
)

// RequestPINResetCode emails a code that replaces any earlier one.
func (s *Service) RequestPINResetCode(ctx context.Context, agentID uuid.UUID) error {
	agent, err := s.Store.GetAgent(ctx, agentID)
	if err != nil {
		return err
	}
	if err := s.countAttempt(ctx, attemptLimit{email: agent.Email, description: "PIN reset emails", maxCount: maxResetEmailCount}); err != nil {
		return err
	}
	code := model.GenerateNumericCode()
	err = s.Store.RunAgentTransaction(ctx, agentID, func(tx *store.Transaction) error {
		if err := tx.DeleteAccountTokens(ctx, model.PurposePINReset); err != nil {
			return err
		}
		return tx.CreateAccountToken(ctx, s.buildAccountToken(agentID, model.PurposePINReset, buildPINResetToken(agentID, code), pinResetLifetime))
	})
	if err != nil {
		return err
	}
	return email.NewPINResetNotice(code, pinResetLifetime).Send(ctx, s.Sender, agent.Email)
}

// ResetKioskPIN replaces the PIN hash after checking the emailed code or the password.
func (s *Service) ResetKioskPIN(ctx context.Context, agentID uuid.UUID, request payload.PINResetRequest, clientAddress string) (model.Agent, error) {
	var err error
	if request.Code != "" {
		err = s.checkPINResetCode(ctx, agentID, request.Code)
	} else {
		err = s.checkPassword(ctx, agentID, request.Password, clientAddress)
	}
	if err != nil {
		return model.Agent{}, err
	}
	return s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		tx.Agent.KioskPINHash = request.KioskPINHash
		return tx.DeleteAccountTokens(ctx, model.PurposePINReset)
	})
}

func (s *Service) checkPINResetCode(ctx context.Context, agentID uuid.UUID, code string) error {
	agent, err := s.Store.GetAgent(ctx, agentID)
	if err != nil {
		return err
	}
	_, err = s.Store.GetAccountToken(ctx, model.PurposePINReset, auth.HashToken(buildPINResetToken(agentID, code)), s.Now())
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return err
	}
	isCorrect := err == nil
	limit := attemptLimit{email: agent.Email, description: "wrong PIN reset codes", maxCount: maxWrongResetCodeCount}
	if err := s.recordAttempt(ctx, limit, isCorrect); err != nil || isCorrect {
		return err
	}
	return errWrongCode
}

// buildPINResetToken includes agentID, because two agents can receive the same six digits.
func buildPINResetToken(agentID uuid.UUID, code string) string {
	return agentID.String() + codeSeparatorRemover.Replace(code)
}
