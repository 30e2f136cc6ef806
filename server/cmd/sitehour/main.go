// Command sitehour is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"sitehour/server/internal/auth"
	"sitehour/server/internal/config"
	"sitehour/server/internal/database"
)

var errUsage = errors.New(`usage:
  sitehour migrate                       apply pending migrations
  sitehour serve                         run the API and the job workers
  sitehour invite-owner --email ADDRESS  print an invite code for the owner of a new firm`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "migrate":
		return migrate(ctx, environment, output)
	case len(args) == 1 && args[0] == "serve":
		return serve(ctx, environment, output)
	case len(args) > 1 && args[0] == "invite-owner":
		return inviteOwner(ctx, args[1:], environment, output)
	default:
		return errUsage
	}
}

func migrate(ctx context.Context, environment map[string]string, output io.Writer) error {
	return withDatabase(environment, func(db *gorm.DB) error {
		migrationCount, err := database.Migrate(ctx, db)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(output, "applied %d migrations\n", migrationCount)
		return err
	})
}

func inviteOwner(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	flags := flag.NewFlagSet("invite-owner", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	email := flags.String("email", "", "the owner's e-mail address")
	if flags.Parse(args) != nil || flags.NArg() > 0 {
		return errUsage
	}
	return withDatabase(environment, func(db *gorm.DB) error {
		if err := database.CheckSchema(ctx, db); err != nil {
			return err
		}
		code, err := auth.InviteOwner(db.WithContext(ctx), *email)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(output, code)
		return err
	})
}

func withDatabase(environment map[string]string, work func(db *gorm.DB) error) error {
	const connectionCount = 2
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, connectionCount, database.Now)
	if err != nil {
		return err
	}
	return errors.Join(work(db), database.Close(db))
}
