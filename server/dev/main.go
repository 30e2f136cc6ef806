// Command dev is the development server. It creates, migrates and seeds its own database, prints
// mail and push messages, and serves plain HTTP so that a phone on the network can reach it.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"sitehour/server/dev/demo"
	"sitehour/server/internal/application"
	"sitehour/server/internal/config"
	"sitehour/server/internal/database"
	"sitehour/server/internal/httpserver"
)

// developmentSecret is fixed, so that a phone stays signed in across restarts.
const developmentSecret = "development only: anyone can read this secret"

type options struct {
	listenAddress string
	databaseName  string
	previewOrigin string
	shouldReset   bool
	isEmpty       bool
}

func main() {
	var flags options
	flag.StringVar(&flags.listenAddress, "listen", "0.0.0.0:8080", "address to listen on")
	flag.StringVar(&flags.databaseName, "database", "sitehour_dev", "database to create on the server at POSTGRES_URL")
	flag.StringVar(&flags.previewOrigin, "origin", "", "origin of the browser preview")
	flag.BoolVar(&flags.shouldReset, "reset", false, "drop the database first")
	flag.BoolVar(&flags.isEmpty, "empty", false, "leave out the demo firm")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := serve(ctx, flags)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func serve(ctx context.Context, flags options) error {
	settings, err := newSettings(flags)
	if err != nil {
		return err
	}
	settings.DatabaseURL, err = prepareDatabase(ctx, flags, settings)
	if err != nil {
		return err
	}
	if settings.RedisURL == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return err
		}
		defer redis.Close()
		settings.RedisURL = "redis://" + redis.Addr()
	}
	db, err := database.Open(settings.DatabaseURL, application.ConnectionCount, database.Now)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	dependencies, err := application.NewDependencies(ctx, db, settings, logger)
	if err != nil {
		return err
	}
	mailbox := &printingMailbox{}
	dependencies.Mailer = mailbox
	dependencies.PushGateway = newPrintingPushGateway(db)

	var httpOptions httpserver.Options
	if flags.previewOrigin != "" {
		httpOptions.AllowedOrigins = []string{flags.previewOrigin}
	}
	app, err := httpserver.New(dependencies, httpOptions)
	if err != nil {
		return err
	}
	registerDevelopmentRoutes(app, db, mailbox)
	listener, err := application.Listen(ctx, settings)
	if err != nil {
		return err
	}
	if !flags.isEmpty {
		fmt.Println(demo.DescribeLogins())
	}
	return application.Run(ctx, app, listener, dependencies, settings.RedisURL)
}

func newSettings(flags options) (config.Server, error) {
	_, port, err := net.SplitHostPort(flags.listenAddress)
	if err != nil {
		return config.Server{}, fmt.Errorf("-listen %q is not HOST:PORT", flags.listenAddress)
	}
	cacheDirectory, err := os.UserCacheDir()
	return config.Server{
		RedisURL:      os.Getenv("REDIS_URL"),
		JWTSecret:     developmentSecret,
		PublicURL:     "http://127.0.0.1:" + port,
		FileDirectory: cacheDirectory + "/sitehour/" + flags.databaseName,
		ListenAddress: flags.listenAddress,
	}, err
}
