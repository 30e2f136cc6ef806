package main

import (
	"context"
	"io"
	"log/slog"
	"time"

	"sitehour/server/internal/application"
	"sitehour/server/internal/config"
	"sitehour/server/internal/database"
	"sitehour/server/internal/httpserver"
	"sitehour/server/internal/mail"
	"sitehour/server/internal/push"
)

const (
	smtpTimeout = 15 * time.Second
	pushTimeout = 15 * time.Second
)

func serve(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, application.ConnectionCount, database.Now)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()

	logger := slog.New(slog.NewJSONHandler(logOutput, nil))
	dependencies, err := application.NewDependencies(ctx, db, settings, logger)
	if err != nil {
		return err
	}
	dependencies.Mailer, err = mail.NewSMTPMailer(settings.SMTPURL, settings.MailFrom, smtpTimeout)
	if err != nil {
		return err
	}
	dependencies.PushGateway = push.NewGateway(db, settings.PushRelayURL, pushTimeout)

	app, err := httpserver.New(dependencies, httpserver.Options{TrustedProxies: settings.TrustedProxies})
	if err != nil {
		return err
	}
	listener, err := application.Listen(ctx, settings)
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return application.Run(ctx, app, listener, dependencies, settings.RedisURL)
}
