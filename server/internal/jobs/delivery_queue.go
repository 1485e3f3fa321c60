package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"doorbook/server/internal/email"
	"doorbook/server/internal/service"
)

const (
	deliveryTaskType = "delivery"
	enqueueBatchSize = 2000
	// uniquenessPeriod keeps later ticks from enqueuing a task that is still waiting.
	uniquenessPeriod  = 30 * time.Second
	taskCheckInterval = 100 * time.Millisecond
	shutdownTimeout   = 10 * time.Second
)

// deliveryQueue carries due deliveries to the workers. A task holds only an id: the schedule, the lease
// and the retries are in PostgreSQL, so a lost task is enqueued again and a duplicate does nothing.
type deliveryQueue struct {
	operations *service.Service
	name       string
	client     *asynq.Client
	server     *asynq.Server
}

func newDeliveryQueue(operations *service.Service, redisClient *redis.Client) *deliveryQueue {
	name := operations.Config.RedisNamespace + ":deliveries"
	return &deliveryQueue{
		operations: operations,
		name:       name,
		client:     asynq.NewClientFromRedisClient(redisClient),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       email.MaxConnectionCount,
			Queues:            map[string]int{name: 1},
			TaskCheckInterval: taskCheckInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{operations.Logger},
			LogLevel:          asynq.WarnLevel,
		}),
	}
}

func (q *deliveryQueue) startWorkers() error {
	return q.server.Start(asynq.HandlerFunc(q.handleTask))
}

func (q *deliveryQueue) stopWorkers() {
	q.server.Shutdown()
	q.operations.Sender.CloseIdleConnections()
}

func (q *deliveryQueue) enqueueDueDeliveries(ctx context.Context) error {
	deliveryIDs, err := q.operations.Store.ListDueDeliveryIDs(ctx, q.operations.Now(), enqueueBatchSize)
	if err != nil {
		return err
	}
	if len(deliveryIDs) == 0 {
		q.operations.Sender.CloseIdleConnections()
	}
	for _, deliveryID := range deliveryIDs {
		task := asynq.NewTask(deliveryTaskType, deliveryID[:], asynq.Queue(q.name), asynq.Unique(uniquenessPeriod), asynq.MaxRetry(0))
		if _, err := q.client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue delivery: %w", err)
		}
	}
	return nil
}

// handleTask reports success after a failed attempt too, because the retry is scheduled in PostgreSQL.
func (q *deliveryQueue) handleTask(ctx context.Context, task *asynq.Task) error {
	deliveryID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return err
	}
	if err := q.operations.AttemptDelivery(ctx, deliveryID); err != nil {
		q.operations.Logger.Error("delivery attempt failed", "error", err)
	}
	return nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
