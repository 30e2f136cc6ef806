package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"sitehour/server/dev/demo"
	"sitehour/server/dev/scratch"
	"sitehour/server/internal/config"
)

// prepareDatabase returns the URL of the migrated development database, which it creates and seeds
// on first use.
func prepareDatabase(ctx context.Context, flags options, settings config.Server) (string, error) {
	if flags.shouldReset {
		if err := errors.Join(scratch.DropDatabase(ctx, flags.databaseName), os.RemoveAll(settings.FileDirectory)); err != nil {
			return "", err
		}
	}
	databaseURL, isNew, err := scratch.EnsureDatabase(ctx, flags.databaseName)
	if err != nil || !isNew || flags.isEmpty {
		return databaseURL, err
	}

	fmt.Println("Creating the demo firm...")
	settings.DatabaseURL = databaseURL
	if err := demo.Seed(ctx, settings); err != nil {
		// A half-seeded database would pass for a complete one at the next start.
		return "", errors.Join(fmt.Errorf("seed the demo firm: %w", err), scratch.DropDatabase(context.WithoutCancel(ctx), flags.databaseName))
	}
	return databaseURL, nil
}
