package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sitehour/server/internal/push"
)

// printingPushGateway is a push.Gateway that stores tokens, prints each message and succeeds.
type printingPushGateway struct {
	push.Gateway
}

func newPrintingPushGateway(db *gorm.DB) push.Gateway {
	return printingPushGateway{push.NewGateway(db, "", 0)}
}

func (printingPushGateway) Send(_ context.Context, employeeID uuid.UUID, message push.Message) error {
	fmt.Printf("Push to employee %s: %s. %s\n", employeeID, message.Title, message.Body)
	return nil
}
