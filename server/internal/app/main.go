package app

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
)

// Main runs the process's command until it ends or a signal stops it, and returns the exit code.
func Main(options Options) int {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if options.Logger == nil {
		options.Logger = slog.New(slog.NewJSONHandler(os.Stderr, nil))
	}
	redis.SetLogger(redisLogger{options.Logger})
	if err := RunCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), options); err != nil {
		fmt.Fprintln(os.Stderr, "doorbook:", err)
		return 1
	}
	return 0
}

// redisLogger adapts slog to go-redis, which otherwise writes plain text between the JSON lines.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
