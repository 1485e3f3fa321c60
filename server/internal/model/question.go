package model

import (
	"time"

	"github.com/google/uuid"
)

// The question types.
const (
	QuestionText   = "text"
	QuestionYesNo  = "yes_no"
	QuestionSingle = "single"
	QuestionMulti  = "multi"
)

// SemanticHasBuyerAgent marks the yes/no question "Are you working with an agent?".
const SemanticHasBuyerAgent = "has_buyer_agent"

// MaxQuestionCount limits the questions in a set and the options in a question.
const MaxQuestionCount = 30

// Question is one custom field of the sign-in form.
type Question struct {
	ID           uuid.UUID `json:"id" validate:"required"`
	Type         string    `json:"type" validate:"oneof=text yes_no single multi"`
	Label        string    `json:"label" validate:"required,max=300"`
	Options      []string  `json:"options" validate:"max=30,unique,dive,required,max=300"`
	Required     bool      `json:"required"`
	SemanticType string    `json:"semanticType,omitempty" validate:"omitempty,oneof=has_buyer_agent"`
}

// QuestionSet is an ordered list of questions.
type QuestionSet struct {
	Record
	Name      string     `json:"name"`
	Questions []Question `json:"questions" gorm:"serializer:json"`
	CreatedAt time.Time  `json:"createdAt"`
}

// Collection names the record type in the sync feed.
func (QuestionSet) Collection() Collection { return QuestionSets }

// ArchivedQuestion is a removed question, kept so that its answers keep their label.
type ArchivedQuestion struct {
	Record
	Type         string `json:"type"`
	Label        string `json:"label"`
	SemanticType string `json:"semanticType,omitempty"`
}
