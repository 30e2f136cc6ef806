package live

import (
	"log/slog"
	"sync"

	"github.com/google/uuid"
)

// Hub carries committed changes to the subscriptions of every replica. Those of its own replica
// do not depend on Redis.
type Hub struct {
	channel   string
	replicaID uuid.UUID
	logger    *slog.Logger
	outgoing  *outgoingQueue

	mutex sync.RWMutex
	// members makes the cost of a change depend on its audience, not on the number of sockets.
	members map[audience]map[*Subscription]bool
}

// NewHub returns a hub whose Redis channel is private to namespace.
func NewHub(namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		channel:   namespace + ":live",
		replicaID: uuid.New(),
		logger:    logger,
		outgoing:  newOutgoingQueue(),
		members:   map[audience]map[*Subscription]bool{},
	}
}

// Publish hands changes to the hub. It never blocks.
func (h *Hub) Publish(changes []Change) {
	if len(changes) > 0 {
		h.dispatchChanges(changes)
		h.outgoing.add(changes)
	}
}

// Subscribe makes subscription receive the changes for recipient, in place of any earlier recipient.
// It does nothing after Unsubscribe.
func (h *Hub) Subscribe(subscription *Subscription, recipient Recipient) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if subscription.isEnded {
		return
	}
	h.leaveAudiences(subscription)
	subscription.audiences = recipient.listAudiences()
	for _, key := range subscription.audiences {
		if h.members[key] == nil {
			h.members[key] = map[*Subscription]bool{}
		}
		h.members[key][subscription] = true
	}
}

// Unsubscribe ends subscription. An update that is already pending may still be delivered.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.leaveAudiences(subscription)
	subscription.isEnded = true
}

func (h *Hub) leaveAudiences(subscription *Subscription) {
	for _, key := range subscription.audiences {
		delete(h.members[key], subscription)
		if len(h.members[key]) == 0 {
			delete(h.members, key)
		}
	}
}

func (h *Hub) dispatchChanges(changes []Change) {
	for _, change := range changes {
		h.dispatchUpdate(Update{Topics: change.Topics}, change.listAudiences()...)
	}
}

func (h *Hub) dispatchUpdate(update Update, audiences ...audience) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, key := range audiences {
		for subscription := range h.members[key] {
			subscription.add(update)
		}
	}
}
