package store

import (
	"context"

	"doorbook/server/internal/model"
)

// GetReportSource reads what the seller report of reportToken summarizes. It returns model.ErrNotFound
// when reportToken is unknown or revoked.
func (s *Store) GetReportSource(ctx context.Context, reportToken string) (model.ReportSource, error) {
	var source model.ReportSource
	db, openHouse := s.db.WithContext(ctx), &source.OpenHouse
	if err := db.Where("report_token = ?", reportToken).Take(openHouse).Error; err != nil {
		return source, wrapError("get open house by report token", err)
	}

	var questionSet model.QuestionSet
	if err := db.Where("agent_id = ? AND id = ?", openHouse.AgentID, openHouse.QuestionSetID).Find(&questionSet).Error; err != nil {
		return source, wrapError("get report questions", err)
	}
	source.Questions = questionSet.Questions

	err := db.Select("first_name", "last_name", "email", "phone_e164", "answers", "rating", "is_locked", "created_at").
		Where("open_house_id = ?", openHouse.ID).Order("created_at, id").Find(&source.Visitors).Error
	if err != nil {
		return source, wrapError("list report visitors", err)
	}

	err = db.Raw(`
		SELECT first_name, last_name, email, phone_e164
		FROM visitors JOIN open_houses ON open_houses.id = visitors.open_house_id
		WHERE open_houses.listing_id = ? AND open_houses.starts_at < ? AND NOT visitors.is_locked`,
		openHouse.ListingID, openHouse.StartsAt).Find(&source.EarlierVisitors).Error
	return source, wrapError("list earlier visitors", err)
}
