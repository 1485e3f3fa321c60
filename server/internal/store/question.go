package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"doorbook/server/internal/model"
)

// ArchiveQuestions keeps the labels of questions. It replaces an earlier archive entry of the same question.
func (tx *Transaction) ArchiveQuestions(ctx context.Context, questions []model.Question) error {
	if len(questions) == 0 {
		return nil
	}
	rows := make([]model.ArchivedQuestion, len(questions))
	for index, question := range questions {
		rows[index] = model.ArchivedQuestion{
			Record: model.Record{ID: question.ID}, Type: question.Type, Label: question.Label, SemanticType: question.SemanticType,
		}
		tx.stampRecord(&rows[index])
	}
	err := tx.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "agent_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"type", "label", "semantic_type", "sync_version"}),
	}).Create(&rows).Error
	return wrapError("archive questions", err)
}

// GetArchivedQuestionTypes maps the id of each of questions that has been archived to the type that it had.
func (tx *Transaction) GetArchivedQuestionTypes(ctx context.Context, questions []model.Question) (map[uuid.UUID]string, error) {
	var questionIDs []uuid.UUID
	for _, question := range questions {
		questionIDs = append(questionIDs, question.ID)
	}
	var rows []model.ArchivedQuestion
	err := tx.db.WithContext(ctx).Where("agent_id = ? AND id IN ?", tx.Agent.ID, questionIDs).Find(&rows).Error
	types := map[uuid.UUID]string{}
	for _, row := range rows {
		types[row.ID] = row.Type
	}
	return types, wrapError("get archived question types", err)
}

// HasAnswers reports whether a visitor of the agent has answered questionID.
func (tx *Transaction) HasAnswers(ctx context.Context, questionID uuid.UUID) (bool, error) {
	var exists bool
	err := tx.db.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM visitors WHERE agent_id = ? AND jsonb_exists(answers, ?))", tx.Agent.ID, questionID.String()).
		Scan(&exists).Error
	return exists, wrapError("check answers", err)
}
