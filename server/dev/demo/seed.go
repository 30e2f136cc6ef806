// Package demo fills a development database with a firm with a realistic history. It replays twelve
// weeks through the API under a simulated clock, so every total, flag and audit row is genuine.
package demo

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/crypto/bcrypt"

	"sitehour/server/internal/application"
	"sitehour/server/internal/calendar"
	"sitehour/server/internal/config"
	"sitehour/server/internal/database"
	"sitehour/server/internal/httpserver"
	"sitehour/server/internal/platform"
)

const (
	// Password is the password of every demo login.
	Password = "sitehour-demo"

	firmZoneName            = "Europe/Berlin"
	historyWeekCount        = 12
	unreadNotificationCount = 2
)

// seeder holds the state of one replay. Its methods panic with a seedError, which Seed returns, so
// that the scenario reads as a plain list of steps.
type seeder struct {
	ctx          context.Context
	app          *fiber.App
	dependencies *platform.Dependencies
	zone         *time.Location
	// realNow ends the replay; simulatedNow is what the server's clock shows during it.
	realNow      time.Time
	simulatedNow time.Time
	today        calendar.Date
	firstDate    calendar.Date

	// ids holds the created rows by a person's login, a project's code or a row's name.
	ids      map[string]string
	sessions map[string]sessionID
}

type seedError struct{ error }

func check(err error) {
	if err != nil {
		panic(seedError{err})
	}
}

// Seed creates the demo firm in the empty, migrated database of settings.
func Seed(ctx context.Context, settings config.Server) (err error) {
	defer func() {
		recovered := recover()
		if failure, ok := recovered.(seedError); ok {
			err = errors.Join(err, failure.error)
		} else if recovered != nil {
			panic(recovered)
		}
	}()

	s := &seeder{ctx: ctx, realNow: database.Now(), ids: map[string]string{}, sessions: map[string]sessionID{}}
	s.zone, err = calendar.LoadZone(firmZoneName)
	check(err)
	s.today = calendar.DateOf(s.realNow, s.zone)
	s.firstDate = s.today.WeekStart().AddDays(-7 * historyWeekCount)
	s.setClock(s.firstDate.AddDays(-3).At("09:00", s.zone))

	// One connection, so that the setting below holds for every request.
	db, err := database.Open(settings.DatabaseURL, 1, func() time.Time { return s.simulatedNow })
	check(err)
	defer func() { err = errors.Join(err, database.Close(db)) }()
	check(db.Exec("SET synchronous_commit = off").Error)

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError}))
	s.dependencies, err = application.NewDependencies(ctx, db, settings, logger)
	check(err)
	s.dependencies.BcryptCost = bcrypt.MinCost
	s.app, err = httpserver.New(s.dependencies, httpserver.Options{})
	check(err)

	s.createFirm()
	s.createOrganization()
	s.createEmployees()
	s.createProjects()
	s.requestLeave()
	s.createTasks()
	s.replayWeeks()
	s.billClients()
	s.setClock(s.realNow)
	s.requestDeletion()
	s.setBudgets()
	s.inviteNewHires()
	check(db.Exec(`
		UPDATE notifications SET read_at = created_at WHERE id IN (
			SELECT id FROM (SELECT id, row_number() OVER (PARTITION BY recipient_id ORDER BY created_at DESC) AS age FROM notifications) ranked
			WHERE age > ?)`, unreadNotificationCount).Error)
	// The replay's mail and push messages are history, and are not delivered now.
	return db.Exec("DELETE FROM outbox_messages").Error
}

func (s *seeder) setClock(instant time.Time) {
	if instant.After(s.realNow) {
		instant = s.realNow
	}
	s.simulatedNow = instant.UTC()
}

// DescribeLogins returns the demo logins as text for the terminal.
func DescribeLogins() string {
	text := fmt.Sprintf("Demo logins (password %s):", Password)
	for _, member := range people {
		if member.description != "" {
			text += fmt.Sprintf("\n  %-20s %s", member.getEmail(), member.description)
		}
	}
	return text
}
