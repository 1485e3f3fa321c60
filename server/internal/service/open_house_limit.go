package service

import (
	"context"
	"time"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// sameMonthSpan exceeds the distance between two times that are in one calendar month, each in any time zone.
const sameMonthSpan = 33 * 24 * time.Hour

// checkOpenHouseLimit refuses openHouse, which is not stored in its month yet, when a free agent has filled that month.
func (s *Service) checkOpenHouseLimit(ctx context.Context, tx *store.Transaction, openHouse model.OpenHouse) error {
	if tx.Agent.IsPremium(s.Now()) {
		return nil
	}
	candidates, err := tx.ListOpenHousesStartingBetween(ctx, openHouse.StartsAt.Add(-sameMonthSpan), openHouse.StartsAt.Add(sameMonthSpan))
	if err != nil {
		return err
	}
	countsByMonth := map[string]int{}
	for _, candidate := range candidates {
		countsByMonth[candidate.Month()]++
	}
	for _, month := range tx.Agent.DeletedOpenHouseMonths {
		countsByMonth[month]++
	}
	if month := openHouse.Month(); countsByMonth[month] >= model.FreeOpenHouseLimit {
		return model.NewError(model.KindPaymentRequired, "plan_limit_reached",
			"the free plan allows %d open houses a month, and %s has %d", model.FreeOpenHouseLimit, month, countsByMonth[month])
	}
	return nil
}
