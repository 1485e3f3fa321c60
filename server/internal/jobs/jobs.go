// Package jobs runs the ticker and the task handlers.
package jobs

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"doorbook/server/internal/email"
	"doorbook/server/internal/service"
)

const (
	tickInterval  = time.Second
	pruneInterval = time.Hour
)

// Run processes due work until ctx ends. Every job is safe to run on several instances at once.
func Run(ctx context.Context, operations *service.Service, redisClient *redis.Client) error {
	queue := newDeliveryQueue(operations, redisClient)
	if err := queue.startWorkers(); err != nil {
		return err
	}
	defer queue.stopWorkers()

	var group sync.WaitGroup
	startJob := func(name string, interval time.Duration, job func(context.Context) error) {
		group.Go(func() { runPeriodically(ctx, operations.Logger.With("job", name), interval, job) })
	}
	startJob("record automatic ends", tickInterval, operations.RecordAutomaticEnds)
	startJob("remove orphaned messages", tickInterval, operations.RemoveOrphanedMessages)
	startJob("enqueue due deliveries", tickInterval, queue.enqueueDueDeliveries)
	startJob("prune idempotency keys", pruneInterval, operations.PruneIdempotencyKeys)
	startJob("revoke grants", time.Minute, operations.RevokeDueGrants)
	startJob("remove abandoned uploads", pruneInterval, operations.Media.RemoveAbandonedUploads)
	if settings := operations.Config.Mail; settings.BounceAddress != "" {
		mailbox := email.Mailbox{
			Address:  settings.BounceAddress,
			Host:     settings.BounceIMAPHost,
			Port:     int(settings.BounceIMAPPort),
			TLS:      settings.BounceIMAPTLS,
			Username: settings.BounceIMAPUsername,
			Password: settings.BounceIMAPPassword,
		}
		startJob("read delivery reports", settings.BouncePollInterval, func(ctx context.Context) error {
			return mailbox.ReadReports(ctx, operations.RecordDeliveryReport)
		})
	}
	group.Wait()
	return nil
}

// runPeriodically runs job at once and then every interval. An error is logged and never stops the loop.
func runPeriodically(ctx context.Context, logger *slog.Logger, interval time.Duration, job func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := job(ctx); err != nil && ctx.Err() == nil {
			logger.Error("job failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
