package live

import (
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
)

// Recipient is the employee behind a subscription, with what decides which changes they hear of.
type Recipient struct {
	FirmID      uuid.UUID
	EmployeeID  uuid.UUID
	Permissions []api.Permission
	// ApproverOf holds the employees whose approver the recipient is.
	ApproverOf map[uuid.UUID]bool
}

func (r Recipient) isInWiderAudience(change Change) bool {
	if slices.ContainsFunc(change.Permissions, func(permission api.Permission) bool { return slices.Contains(r.Permissions, permission) }) {
		return true
	}
	return len(r.ApproverOf) > 0 && slices.ContainsFunc(change.ApproversOf, func(id uuid.UUID) bool { return r.ApproverOf[id] })
}

// Hub carries committed changes to the subscriptions of every replica. Those of its own replica
// do not depend on Redis.
type Hub struct {
	channel   string
	replicaID uuid.UUID
	logger    *slog.Logger
	outgoing  *outgoingQueue

	mutex sync.RWMutex
	// subscriptions is keyed by firm id, then by employee id.
	subscriptions map[uuid.UUID]map[uuid.UUID][]*Subscription
}

// NewHub returns a hub whose Redis channel is private to namespace.
func NewHub(namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		channel:       namespace + ":live",
		replicaID:     uuid.New(),
		logger:        logger,
		outgoing:      newOutgoingQueue(),
		subscriptions: map[uuid.UUID]map[uuid.UUID][]*Subscription{},
	}
}

// Publish hands changes to the hub. It never blocks.
func (h *Hub) Publish(changes []Change) {
	if len(changes) > 0 {
		h.dispatchChanges(changes)
		h.outgoing.add(changes)
	}
}

// Subscribe calls deliver with the recipient's updates, one call at a time, until Unsubscribe.
func (h *Hub) Subscribe(recipient Recipient, deliver func(Update)) *Subscription {
	subscription := &Subscription{recipient: recipient, deliver: deliver}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	firm := h.subscriptions[recipient.FirmID]
	if firm == nil {
		firm = map[uuid.UUID][]*Subscription{}
		h.subscriptions[recipient.FirmID] = firm
	}
	firm[recipient.EmployeeID] = append(firm[recipient.EmployeeID], subscription)
	return subscription
}

// SetAccess replaces the Permissions and ApproverOf of the subscription's recipient.
func (h *Hub) SetAccess(subscription *Subscription, permissions []api.Permission, approverOf map[uuid.UUID]bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscription.recipient.Permissions, subscription.recipient.ApproverOf = permissions, approverOf
}

// Unsubscribe removes subscription. An update that is already pending may still be delivered.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	firm, employeeID := h.subscriptions[subscription.recipient.FirmID], subscription.recipient.EmployeeID
	if remaining := slices.DeleteFunc(firm[employeeID], func(other *Subscription) bool { return other == subscription }); len(remaining) > 0 {
		firm[employeeID] = remaining
	} else {
		delete(firm, employeeID)
	}
}

func (h *Hub) dispatchChanges(changes []Change) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, change := range changes {
		firm, update := h.subscriptions[change.FirmID], Update{Topics: change.Topics}
		for _, employeeID := range change.EmployeeIDs {
			for _, subscription := range firm[employeeID] {
				subscription.add(update)
			}
		}
		// The frequent changes, clock events and entries, end here without a scan of the firm.
		if len(change.Permissions) == 0 && len(change.ApproversOf) == 0 {
			continue
		}
		for _, subscriptions := range firm {
			for _, subscription := range subscriptions {
				if subscription.recipient.isInWiderAudience(change) {
					subscription.add(update)
				}
			}
		}
	}
}

func (h *Hub) dispatchToAll(update Update) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, firm := range h.subscriptions {
		for _, subscriptions := range firm {
			for _, subscription := range subscriptions {
				subscription.add(update)
			}
		}
	}
}
