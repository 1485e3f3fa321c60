package service

import (
	"context"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

// PutQuestionSet creates or replaces a question set.
func (s *Service) PutQuestionSet(ctx context.Context, agentID, setID uuid.UUID, input payload.QuestionSetInput) (model.QuestionSet, error) {
	return writeRecord[model.QuestionSet](ctx, s, agentID, setID, func(tx *store.Transaction) error {
		set, err := getRecordOrDefault(ctx, tx, setID, model.QuestionSet{Record: model.Record{ID: setID}})
		if err != nil {
			return err
		}
		set.Name, set.Questions = input.Name, []model.Question{}
		for _, question := range input.Questions {
			question.Options = append([]string{}, question.Options...)
			set.Questions = append(set.Questions, question)
		}
		return tx.WriteRecord(ctx, &set)
	})
}
