package service

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
	"doorbook/server/internal/store"
)

// PutQuestionSet creates or replaces a question set, and archives the questions that it loses.
func (s *Service) PutQuestionSet(ctx context.Context, agentID, setID uuid.UUID, input payload.QuestionSetInput) (model.QuestionSet, error) {
	questions, err := normalizeQuestions(input.Questions)
	if err != nil {
		return model.QuestionSet{}, err
	}
	return writeRecord[model.QuestionSet](ctx, s, agentID, setID, func(tx *store.Transaction) error {
		set, err := getRecordOrDefault(ctx, tx, setID, model.QuestionSet{Record: model.Record{ID: setID}})
		if err != nil {
			return err
		}
		if err := checkTypeChanges(ctx, tx, set.Questions, questions); err != nil {
			return err
		}
		removedQuestions := slices.DeleteFunc(set.Questions, func(stored model.Question) bool {
			return slices.ContainsFunc(questions, func(question model.Question) bool { return question.ID == stored.ID })
		})
		if err := tx.ArchiveQuestions(ctx, removedQuestions); err != nil {
			return err
		}
		set.Name, set.Questions = input.Name, questions
		return tx.WriteRecord(ctx, &set)
	})
}

// DeleteQuestionSet deletes a question set, archives its questions and removes it from its open houses.
func (s *Service) DeleteQuestionSet(ctx context.Context, agentID, setID uuid.UUID) error {
	return deleteRecord(ctx, s, agentID, setID, func(tx *store.Transaction, set model.QuestionSet) error {
		if err := tx.ArchiveQuestions(ctx, set.Questions); err != nil {
			return err
		}
		return s.updateOpenHouses(ctx, tx, model.OpenHouse{QuestionSetID: &setID}, func(openHouse *model.OpenHouse) {
			openHouse.QuestionSetID = nil
		})
	})
}

// normalizeQuestions requires options of a choice question, and drops the fields that a type does not use.
func normalizeQuestions(questions []model.Question) ([]model.Question, error) {
	normalizedQuestions := []model.Question{}
	for index, question := range questions {
		if isChoice := question.Type == model.QuestionSingle || question.Type == model.QuestionMulti; !isChoice {
			question.Options = []string{}
		} else if len(question.Options) == 0 {
			field := fmt.Sprintf("questions[%d].options", index)
			return nil, model.NewFieldError(field, "required", "%s must have an entry when type is %s", field, question.Type)
		}
		if question.Type != model.QuestionYesNo {
			question.SemanticType = ""
		}
		normalizedQuestions = append(normalizedQuestions, question)
	}
	return normalizedQuestions, nil
}

// checkTypeChanges refuses a new type for a stored or archived question that has answers.
func checkTypeChanges(ctx context.Context, tx *store.Transaction, storedQuestions, questions []model.Question) error {
	previousTypes, err := tx.GetArchivedQuestionTypes(ctx, questions)
	if err != nil {
		return err
	}
	for _, question := range storedQuestions {
		previousTypes[question.ID] = question.Type
	}
	for index, question := range questions {
		if previousType, exists := previousTypes[question.ID]; !exists || previousType == question.Type {
			continue
		}
		hasAnswers, err := tx.HasAnswers(ctx, question.ID)
		if err != nil {
			return err
		}
		if hasAnswers {
			return model.NewError(model.KindConflict, "question_has_answers",
				"questions[%d].type must stay %s because the question has answers, got %s", index, previousTypes[question.ID], question.Type)
		}
	}
	return nil
}
