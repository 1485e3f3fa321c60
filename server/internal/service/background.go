package service

import (
	"context"
	"time"
)

const backgroundTaskTimeout = time.Minute

// runInBackground runs task without delaying the response, and logs its error under taskName.
func (s *Service) runInBackground(ctx context.Context, taskName string, task func(context.Context) error) {
	s.backgroundTasks.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), backgroundTaskTimeout)
		defer cancel()
		if err := task(ctx); err != nil {
			s.Logger.Error("background task failed", "task", taskName, "error", err)
		}
	})
}

// WaitForBackgroundTasks returns when the work that requests have left running has ended.
func (s *Service) WaitForBackgroundTasks() {
	s.backgroundTasks.Wait()
}
