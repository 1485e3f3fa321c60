package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

// PutEmailTemplate creates or replaces an email template.
func (s *Service) PutEmailTemplate(ctx context.Context, agentID, templateID uuid.UUID, input payload.EmailTemplateInput) (model.EmailTemplate, error) {
	return writeRecord[model.EmailTemplate](ctx, s, agentID, templateID, func(tx *store.Transaction) error {
		template, err := getRecordOrDefault(ctx, tx, templateID, model.EmailTemplate{Record: model.Record{ID: templateID}})
		if err != nil {
			return err
		}
		template.Name, template.Subject, template.Body = input.Name, input.Subject, input.Body
		return tx.WriteRecord(ctx, &template)
	})
}

// DeleteEmailTemplate deletes an email template and removes it from its open houses.
func (s *Service) DeleteEmailTemplate(ctx context.Context, agentID, templateID uuid.UUID) error {
	return deleteRecord(ctx, s, agentID, templateID, func(tx *store.Transaction, _ model.EmailTemplate) error {
		return s.updateOpenHouses(ctx, tx, model.OpenHouse{TemplateID: &templateID}, func(openHouse *model.OpenHouse) {
			openHouse.TemplateID = nil
		})
	})
}
