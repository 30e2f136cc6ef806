// Package application assembles the server from its parts and runs it.
package application

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sitehour/server/internal/config"
	"sitehour/server/internal/database"
	"sitehour/server/internal/job"
	"sitehour/server/internal/live"
	"sitehour/server/internal/platform"
)

const (
	// ConnectionCount is the size of one replica's PostgreSQL pool.
	ConnectionCount = 20
	shutdownTimeout = 15 * time.Second
)

// NewDependencies checks the schema and the file directory, and returns the dependencies that do
// not differ by entry point. The caller adds Mailer and PushGateway.
func NewDependencies(ctx context.Context, db *gorm.DB, settings config.Server, logger *slog.Logger) (*platform.Dependencies, error) {
	if err := database.CheckSchema(ctx, db); err != nil {
		return nil, err
	}
	if err := checkFileDirectory(settings.FileDirectory); err != nil {
		return nil, fmt.Errorf("FILE_DIRECTORY %q is not a writable directory: %w", settings.FileDirectory, err)
	}
	return &platform.Dependencies{
		DB:            db,
		Now:           db.NowFunc,
		Logger:        logger,
		Hub:           live.NewHub(getRedisNamespace(db), logger),
		JWTSecret:     []byte(settings.JWTSecret),
		BcryptCost:    bcrypt.DefaultCost,
		PublicURL:     settings.PublicURL,
		FileDirectory: settings.FileDirectory,
	}, nil
}

func checkFileDirectory(directory string) error {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	probe, err := os.MkdirTemp(directory, ".probe-")
	if err != nil {
		return err
	}
	return os.Remove(probe)
}

// getRedisNamespace keeps apart installations that share a Redis server.
func getRedisNamespace(db *gorm.DB) string {
	return "sitehour:" + db.Migrator().CurrentDatabase()
}

// Listen opens LISTEN_ADDRESS, with TLS when the settings name a certificate.
func Listen(ctx context.Context, settings config.Server) (net.Listener, error) {
	var tlsConfig *tls.Config
	if settings.TLSCertFile != "" {
		certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
		if err != nil {
			return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
		}
		tlsConfig = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return nil, fmt.Errorf("listen on %s: %w", settings.ListenAddress, err)
	}
	if tlsConfig != nil {
		return tls.NewListener(listener, tlsConfig), nil
	}
	return listener, nil
}

// Run serves app and runs the background work until ctx ends, then finishes the requests and jobs
// in progress.
func Run(ctx context.Context, app *fiber.App, listener net.Listener, dependencies *platform.Dependencies, redisURL string) error {
	runner := &job.Runner{
		DB:        dependencies.DB,
		Registry:  NewJobRegistry(dependencies),
		Logger:    dependencies.Logger,
		RedisURL:  redisURL,
		QueueName: getRedisNamespace(dependencies.DB),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return runner.Run(ctx) })
	group.Go(func() error { return dependencies.Hub.Run(ctx, redisURL) })
	group.Go(func() error { return app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	group.Go(func() error {
		<-ctx.Done()
		// Shutdown does nothing if it comes before the server has begun to accept; closing covers that.
		defer func() { _ = listener.Close() }()
		return app.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}
