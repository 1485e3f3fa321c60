package app

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"time"

	"doorbook/server/internal/config"
	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
	"doorbook/server/internal/validation"
)

var errUsage = errors.New("usage: doorbook serve | migrate | grant-premium --email ADDRESS --until YYYY-MM-DD | reset-sync")

// RunCommand runs the command that arguments name.
func RunCommand(ctx context.Context, arguments []string, environment map[string]string, options Options) error {
	if len(arguments) == 0 {
		return errUsage
	}
	switch arguments[0] {
	case "serve":
		return withApp(environment, options, func(app *App) error { return app.serve(ctx) })
	case "migrate":
		settings, err := config.LoadDatabase(environment)
		if err != nil {
			return err
		}
		return store.Migrate(settings.DatabaseURL)
	case "grant-premium":
		return withApp(environment, options, func(app *App) error { return app.grantPremium(ctx, arguments[1:]) })
	case "reset-sync":
		return withApp(environment, options, func(app *App) error { return app.resetSync(ctx) })
	default:
		return errUsage
	}
}

func withApp(environment map[string]string, options Options, run func(*App) error) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	app, err := New(settings, options)
	if err != nil {
		return err
	}
	return errors.Join(run(app), app.Close())
}

func (a *App) serve(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Service.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	a.options.Logger.Info("listening", "address", listener.Addr().String())
	return a.Run(ctx, listener)
}

// grantPremium includes the whole of the --until day, in UTC.
func (a *App) grantPremium(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("grant-premium", flag.ContinueOnError)
	email := flags.String("email", "", "the agent's login address")
	until := flags.String("until", "", "the last day of Premium, as YYYY-MM-DD")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	lastDay, err := time.Parse(time.DateOnly, *until)
	if err != nil {
		return fmt.Errorf("--until must be a date as YYYY-MM-DD, got %q", *until)
	}
	err = a.Service.GrantPremium(ctx, validation.CleanEmail(*email), lastDay.AddDate(0, 0, 1))
	if errors.Is(err, model.ErrNotFound) {
		return fmt.Errorf("--email %q has no account", *email)
	}
	if err == nil {
		a.options.Logger.Info("granted premium", "until", *until)
	}
	return err
}

func (a *App) resetSync(ctx context.Context) error {
	if err := a.Service.ResetSync(ctx); err != nil {
		return err
	}
	a.options.Logger.Info("started a new sync epoch")
	return nil
}
