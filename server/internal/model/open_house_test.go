package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestOpenHouseStatusAndEndTimeMatchTheSharedCases(t *testing.T) {
	t.Parallel()
	type statusCase struct {
		Name            string
		OpenHouse       model.OpenHouse
		Now             time.Time
		ExpectedStatus  string
		ExpectedEndTime time.Time
	}

	for _, testCase := range testserver.LoadCases[statusCase](t, "open-house-status.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.ExpectedStatus, testCase.OpenHouse.StatusAt(testCase.Now))
			assert.Equal(t, testCase.ExpectedEndTime, testCase.OpenHouse.EndTime().UTC())
		})
	}
}
