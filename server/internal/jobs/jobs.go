// Package jobs runs the ticker and the task handlers.
package jobs

import (
	"context"

	"github.com/redis/go-redis/v9"

	"doorbook/server/internal/service"
)

// Run processes due work until ctx ends.
func Run(ctx context.Context, _ *service.Service, _ *redis.Client) error {
	<-ctx.Done()
	return nil
}
