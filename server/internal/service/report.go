package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

// PutReport creates the seller report of an open house, or changes its content and keeps its link.
func (s *Service) PutReport(ctx context.Context, agentID, openHouseID uuid.UUID, input payload.ReportInput) (model.OpenHouse, error) {
	return s.updateOpenHouse(ctx, agentID, openHouseID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
		if openHouse.ReportToken == nil {
			openHouse.ReportToken = new(model.GenerateToken())
		}
		openHouse.ReportComment = input.Comment
		openHouse.ReportQuestionIDs = append([]uuid.UUID{}, input.QuestionIDs...)
		return nil
	})
}

// DeleteReport revokes the link of the seller report. A later PutReport issues a different one.
func (s *Service) DeleteReport(ctx context.Context, agentID, openHouseID uuid.UUID) error {
	_, err := s.updateOpenHouse(ctx, agentID, openHouseID, func(_ *store.Transaction, openHouse *model.OpenHouse) error {
		if openHouse.ReportToken == nil {
			return errUnchanged
		}
		openHouse.ReportToken = nil
		return nil
	})
	if errors.Is(err, model.ErrDeleted) {
		return nil
	}
	return err
}
